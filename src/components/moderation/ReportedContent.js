import {StyleSheet, View} from 'react-native';
import {useOpenProfile} from '../../hooks/people/useOpenProfile';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import UserListItem from '../common/UserListItem';
import PostMedia from '../feed/PostMedia';

const ContentVersion = ({label, labelColor, title, text, media = []}) =>
  label || title || text || media.length > 0 ? (
    <View style={styles.body}>
      {label ? (
        <AppText variant="label" color={labelColor}>
          {label}
        </AppText>
      ) : null}
      {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
      {text ? <AppText>{text}</AppText> : null}
      {media.length > 0 && (
        <PostMedia media={media.map(item => ({...item, sensitive: true}))} />
      )}
    </View>
  ) : null;

const getChangeLabel = ({title, text}) =>
  title || text ? 'Since changed to' : 'Text since removed';

/** earlierVersions holds each reported `{title, text}` that has changed since. */
const ReportedContent = ({content, earlierVersions = []}) => (
  <Card isPadded={false} style={styles.card}>
    <UserListItem
      userId={content.authorId}
      hasChevron
      onPress={useOpenProfile(content.authorId)}
    />
    {earlierVersions.map((version, index) => (
      <ContentVersion
        key={index}
        label="When reported"
        labelColor="warning"
        {...version}
      />
    ))}
    <ContentVersion
      label={earlierVersions.length > 0 && getChangeLabel(content)}
      labelColor="secondaryText"
      {...content}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.sm},
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});

export default ReportedContent;
