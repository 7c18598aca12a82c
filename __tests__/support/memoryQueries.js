// A stand-in for the one-time queries of `firebase/firestore`. Its database maps
// the name of a collection to an array of `{id, ...fields}`, with numeric times.

const compareByOrders = (orders, document, values) =>
  orders
    .map(({field, sign}, index) => {
      const [a, b] = [document[field], values[index]];
      return sign * (Number(a > b) - Number(a < b));
    })
    .find(Boolean) ?? 0;

export const collection = (db, ...path) => ({
  documents: db[path.at(-1)],
  orders: [],
});

export const query = (baseQuery, ...constraints) =>
  constraints.reduce(
    (state, constraint) => ({...state, ...constraint(state)}),
    baseQuery,
  );

export const documentId = () => 'id';

/** Supports the `in` operator only. */
export const where = (field, _, values) => state => ({
  documents: state.documents.filter(item => values.includes(item[field])),
});

export const orderBy = (field, direction) => state => {
  const orders = [
    ...state.orders,
    {field, sign: direction === 'desc' ? -1 : 1},
  ];
  const getValues = document => orders.map(order => document[order.field]);
  return {
    orders,
    documents: state.documents.toSorted((a, b) =>
      compareByOrders(orders, a, getValues(b)),
    ),
  };
};

export const startAfter =
  (...values) =>
  ({documents, orders}) => ({
    documents: documents.filter(
      document => compareByOrders(orders, document, values) > 0,
    ),
  });

export const limit = maxCount => state => ({
  documents: state.documents.slice(0, maxCount),
});

export const getDocsFromServer = async ({documents}) => ({
  docs: documents.map(({id, ...fields}) => ({
    id,
    exists: () => true,
    data: () => fields,
  })),
});
