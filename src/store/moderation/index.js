import {createSendReportHandler} from '../../outbox/handlers/sendReport';
import {createReportRepository} from '../../repositories/reports';
import {observeListener} from '../common/observers';
import {getOwnReports} from './moderationEndpoints';
import reportedTargetsSlice, {
  reportedTargetsSchema,
  targetsReported,
} from './reportedTargetsSlice';

const observeOwnReports = store =>
  observeListener(store, getOwnReports, undefined, reports =>
    store.dispatch(targetsReported(reports)),
  );

export default {
  slices: [reportedTargetsSlice],
  persistedSlices: [
    {slice: reportedTargetsSlice, schema: reportedTargetsSchema},
  ],
  repositories: {reports: createReportRepository},
  jobHandlers: {sendReport: createSendReportHandler},
  tasks: [observeOwnReports],
};
