import {onSnapshot} from 'firebase/firestore';
import {convertFirebaseError} from './firebaseErrors';
import {convertSnapshot} from './reads';

/**
 * Emits nothing before the first server snapshot. Offline, Firestore reports an
 * empty cached snapshot that is indistinguishable from deleted data.
 */
const subscribeFromServer = (source, onNextSnapshot, onError) => {
  let hasServerSnapshot = false;
  return onSnapshot(
    source,
    {includeMetadataChanges: true},
    snapshot => {
      hasServerSnapshot ||= !snapshot.metadata.fromCache;
      if (hasServerSnapshot) {
        onNextSnapshot(snapshot);
      }
    },
    error => onError(convertFirebaseError(error)),
  );
};

/** Emits the document, or null if it does not exist. */
export const subscribeToDocument = (reference, {onValue, onError}) => {
  let previousJson;
  const handleSnapshot = snapshot => {
    const document = convertSnapshot(snapshot);
    const json = JSON.stringify(document);
    if (json !== previousJson) {
      previousJson = json;
      onValue(document);
    }
  };
  return subscribeFromServer(reference, handleSnapshot, onError);
};

/** Emits arrays in which an unchanged document keeps its object identity. */
export const subscribeToQuery = (
  boundedQuery,
  {onValue, onError},
  convertDocument = convertSnapshot,
) => {
  let itemsByPath = null;
  const handleSnapshot = snapshot => {
    const changes = snapshot.docChanges();
    if (itemsByPath && changes.length === 0) {
      return;
    }
    changes.forEach(change => itemsByPath?.delete(change.doc.ref.path));
    itemsByPath = new Map(
      snapshot.docs.map(document => [
        document.ref.path,
        itemsByPath?.get(document.ref.path) ?? convertDocument(document),
      ]),
    );
    onValue([...itemsByPath.values()]);
  };
  return subscribeFromServer(boundedQuery, handleSnapshot, onError);
};
