import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServerTime} from '../../hooks/common/useServerTime';
import {spacing} from '../../theme/tokens';
import {formatCount, formatRelativeTime} from '../../utils/format';
import {REASON_LABELS, TARGET_NOUNS} from '../../utils/moderationLabels';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import CaseActions from './CaseActions';
import ReportedContent from './ReportedContent';

const CaseCard = ({moderationCase, onResolved}) => {
  const nowMs = useServerTime();
  const {targetType, reportCount, reasonCounts, notes, createdAt} =
    moderationCase;

  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="bodyStrong">
          Reported {TARGET_NOUNS[targetType]}
        </AppText>
        <AppText variant="metadata" color="secondaryText">
          {formatCount(reportCount, 'report')} ·{' '}
          {formatRelativeTime(createdAt, nowMs)}
        </AppText>
      </View>
      <View style={styles.reasons}>
        {Object.entries(reasonCounts)
          .sort(([, a], [, b]) => b - a)
          .map(([reason, count]) => (
            <Badge
              key={reason}
              text={`${REASON_LABELS[reason]} · ${count}`}
              fill="warningContainer"
              color="warning"
            />
          ))}
      </View>
      <ReportedContent
        content={moderationCase.content}
        earlierVersions={moderationCase.earlierVersions}
      />
      {notes.map((note, index) => (
        <AppText key={index} variant="metadata" color="secondaryText">
          Reporter: “{note}”
        </AppText>
      ))}
      <CaseActions moderationCase={moderationCase} onResolved={onResolved} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  reasons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

export default memo(CaseCard);
