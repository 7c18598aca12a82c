import {StyleSheet, View} from 'react-native';
import {PLAN_LIMITS} from '../../../functions/shared/plans';
import {MINUTE_MS} from '../../../functions/shared/time';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {spacing} from '../../theme/tokens';
import {formatFileSize} from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';

const MAX_CELL_FONT_SCALE = 1.15;

const FEATURES = [
  ['Channels', limits => String(limits.maxChannelCount)],
  ['File size', limits => formatFileSize(limits.maxFileSizeBytes)],
  ['Voice notes', limits => `${limits.maxVoiceNoteDurationMs / MINUTE_MS} min`],
  ['Scheduled streams', limits => (limits.canScheduleStreams ? 'Yes' : 'No')],
  ['SOS, chats and calls', () => 'Yes'],
].map(([label, formatLimit]) => ({
  label,
  free: formatLimit(PLAN_LIMITS.free),
  plus: formatLimit(PLAN_LIMITS.plus),
}));

const PlanComparison = () => {
  const styles = useThemedStyles(createStyles);

  const renderCells = ({label, free, plus}, variant) => (
    <>
      <View style={styles.labelCell}>
        <AppText maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>{label}</AppText>
      </View>
      <View style={styles.cell}>
        <AppText
          variant={variant}
          color="secondaryText"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          isCentered>
          {free}
        </AppText>
      </View>
      <View style={[styles.cell, styles.plusCell]}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          isCentered>
          {plus}
        </AppText>
      </View>
    </>
  );

  return (
    <Card isPadded={false}>
      <View style={styles.row}>
        {renderCells({free: 'Free', plus: 'Plus'}, 'bodyStrong')}
      </View>
      {FEATURES.map(feature => (
        <View
          key={feature.label}
          accessible
          aria-label={`${feature.label}. Free: ${feature.free}. Plus: ${feature.plus}.`}
          style={[styles.row, styles.featureRow]}>
          {renderCells(feature, 'body')}
        </View>
      ))}
    </Card>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: {flexDirection: 'row', minHeight: 44},
    featureRow: {borderTopWidth: 1, borderTopColor: colors.outline},
    labelCell: {
      width: '44%',
      justifyContent: 'center',
      paddingLeft: spacing.lg,
      paddingVertical: spacing.xs,
    },
    cell: {flex: 1, justifyContent: 'center'},
    plusCell: {backgroundColor: colors.primaryContainer},
  });

export default PlanComparison;
