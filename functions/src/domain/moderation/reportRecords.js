import {FieldValue} from 'firebase-admin/firestore';
import {readWithPrecondition} from '../common/compareAndSet.js';
import {getCaseReference} from './cases.js';
import {addReportedVersion} from './reportedVersions.js';

// These targets stay reachable for the reporter, and can offend again.
const REPEATABLE_TARGET_TYPES = ['user', 'channel'];
const MAX_COMBINED_NOTE_LENGTH = 2000;

const isNewReport = (report, storedReport) =>
  !storedReport ||
  (REPEATABLE_TARGET_TYPES.includes(report.targetType) &&
    report.requestId !== (storedReport.requestId ?? null));

const combineNotes = (earlierNote, note) =>
  [...`${earlierNote}\n${note}`.trim()]
    .slice(-MAX_COMBINED_NOTE_LENGTH)
    .join('');

/**
 * Stores report and the text of content in the case of its target, which counts
 * each reporter once. It fails with a conflict if the case or the stored report
 * changes meanwhile.
 */
export const recordReport = async (context, reporterId, report, content) => {
  const {db, clock} = context;
  const {targetType, targetId, parentId, reason, note, requestId} = report;
  const caseReference = getCaseReference(context, report);
  const reportReference = db.doc(`reports/${reporterId}:${caseReference.id}`);
  const [openCase, storedReport] = await Promise.all([
    readWithPrecondition(caseReference),
    readWithPrecondition(reportReference),
  ]);
  if (!isNewReport(report, storedReport)) {
    return;
  }

  const isCounted = openCase && storedReport?.createdAt >= openCase.createdAt;
  const fields = {targetType, targetId, createdAt: new Date(clock.now())};
  const reportFields = {
    ...fields,
    caseId: caseReference.id,
    reporterId,
    requestId,
    reason,
    note: isCounted ? combineNotes(storedReport.note, note) : note,
  };
  const batch = storedReport
    ? db
        .batch()
        .update(reportReference, reportFields, storedReport.precondition)
    : db.batch().create(reportReference, reportFields);
  const storedVersions = openCase?.reportedVersions ?? [];
  const reportedVersions = addReportedVersion(storedVersions, content);
  if (!openCase) {
    const {authorId} = content;
    batch.create(caseReference, {
      ...fields,
      parentId,
      authorId,
      reportedVersions,
    });
  } else if (reportedVersions !== storedVersions) {
    batch.update(caseReference, {reportedVersions}, openCase.precondition);
  }
  const isReasonCounted = isCounted && reason === storedReport.reason;
  batch.update(caseReference, {
    reportCount: FieldValue.increment(isCounted ? 0 : 1),
    [`reasonCounts.${reason}`]: FieldValue.increment(isReasonCounted ? 0 : 1),
  });
  await batch.commit();
};
