import {DomainError} from '../../../shared/errors.js';
import {FLAGGING_REPORT_COUNT} from '../../../shared/moderation.js';
import {leaveChannel} from '../channels/removal.js';
import {retryOnConflict} from '../common/compareAndSet.js';
import {deleteMatches, readDocument} from '../common/documents.js';
import {requireUser} from '../common/users.js';
import {leaveCommunity} from '../communities/members.js';
import {blockUser, deleteBlocksOfUser} from './blocks.js';
import {getCaseReference} from './cases.js';
import {recordReport} from './reportRecords.js';
import {readTargetContent, setTargetFlagged} from './targets.js';

/** Ends the reporter's membership of the target, or blocks its author. */
const applyReporterActions = async (context, reporterId, report, authorId) => {
  const {targetType, targetId} = report;
  if (targetType === 'community') {
    // The community is hidden from the reporter, who could no longer leave it.
    await leaveCommunity(context, reporterId, {communityId: targetId});
  }
  if (targetType === 'channel' && report.shouldLeaveChannel) {
    await leaveChannel(context, reporterId, {channelId: targetId});
  }
  if (targetType === 'user' || report.shouldBlockAuthor) {
    await blockUser(context, reporterId, {userId: authorId});
  }
};

/** Ignores a missing target, which a queued report can outlive. */
export const reportContent = async (context, reporterId, report) => {
  const [content] = await Promise.all([
    readTargetContent(context, report),
    requireUser(context, reporterId),
  ]);
  if (!content) {
    return;
  }
  const {authorId} = content;
  if (authorId === reporterId) {
    throw new DomainError(
      'invalid-input',
      `reporterId "${reporterId}" is the author of the target`,
    );
  }
  await retryOnConflict(() =>
    recordReport(context, reporterId, report, content),
  );

  const moderationCase = await readDocument(getCaseReference(context, report));
  if (moderationCase?.reportCount >= FLAGGING_REPORT_COUNT) {
    await setTargetFlagged(context, report, true);
  }
  await applyReporterActions(context, reporterId, report, authorId);
};

export const deleteModerationData = async (context, userId) => {
  const {db} = context;
  await deleteMatches(
    db.collection('reports').where('reporterId', '==', userId),
  );
  await deleteMatches(db.collection('reports').where('targetId', '==', userId));
  await deleteMatches(
    db.collection('moderationCases').where('authorId', '==', userId),
  );
  await deleteBlocksOfUser(context, userId);
};
