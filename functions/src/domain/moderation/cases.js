import {FieldPath} from 'firebase-admin/firestore';
import {DomainError} from '../../../shared/errors.js';
import {readDocument, readQuery} from '../common/documents.js';
import {assertModerator} from './accounts.js';
import {getEarlierVersions} from './reportedVersions.js';
import {readTargetContent, removeTarget, setTargetFlagged} from './targets.js';

export const CASE_PAGE_SIZE = 10;
const RECENT_REPORT_COUNT = 10;

/** A case collects the unreviewed reports of one target. */
export const getCaseReference = ({db}, {targetType, targetId, parentId}) =>
  db.doc(
    targetType === 'comment'
      ? `moderationCases/${targetType}:${parentId}:${targetId}`
      : `moderationCases/${targetType}:${targetId}`,
  );

const readRecentNotes = async ({db}, {id, createdAt}) => {
  const reports = await readQuery(
    db
      .collection('reports')
      .where('caseId', '==', id)
      .where('createdAt', '>=', new Date(createdAt))
      .orderBy('createdAt', 'desc')
      .limit(RECENT_REPORT_COUNT),
  );
  return reports.map(({note}) => note).filter(Boolean);
};

/** Returns null, and deletes the case, if its target no longer exists. */
const loadCaseDetails = async (context, moderationCase) => {
  const [content, notes] = await Promise.all([
    readTargetContent(context, moderationCase),
    readRecentNotes(context, moderationCase),
  ]);
  if (!content) {
    await getCaseReference(context, moderationCase).delete();
    return null;
  }
  const {reportedVersions = [], ...fields} = moderationCase;
  const earlierVersions = getEarlierVersions(reportedVersions, content);
  return {...fields, content, earlierVersions, notes};
};

/** Returns a page of cases, oldest first, without those about the caller. */
export const listModerationCases = async (context, userId, {cursor}) => {
  await assertModerator(context, userId);
  const query = context.db
    .collection('moderationCases')
    .orderBy('createdAt')
    .orderBy(FieldPath.documentId())
    .limit(CASE_PAGE_SIZE);
  const cases = await readQuery(
    cursor ? query.startAfter(new Date(cursor.timeMs), cursor.id) : query,
  );
  const items = await Promise.all(
    cases
      .filter(({authorId}) => authorId !== userId)
      .map(moderationCase => loadCaseDetails(context, moderationCase)),
  );
  const lastCase = cases[CASE_PAGE_SIZE - 1];
  return {
    items: items.filter(Boolean),
    nextCursor: lastCase ? {timeMs: lastCase.createdAt, id: lastCase.id} : null,
  };
};

/** Deletes the case last, so that a repeated request completes applyDecision. */
const resolveCase = async (context, userId, target, applyDecision) => {
  await assertModerator(context, userId);
  const reference = getCaseReference(context, target);
  const moderationCase = await readDocument(reference);
  if (!moderationCase) {
    return;
  }
  if (moderationCase.authorId === userId) {
    throw new DomainError(
      'not-allowed',
      `userId "${userId}" is the subject of case "${reference.id}"`,
    );
  }
  await applyDecision();
  await reference.delete();
};

export const dismissModerationCase = (context, userId, target) =>
  resolveCase(context, userId, target, () =>
    setTargetFlagged(context, target, false),
  );

export const removeReportedContent = (context, userId, target) =>
  resolveCase(context, userId, target, () => removeTarget(context, target));
