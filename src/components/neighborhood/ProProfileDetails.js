import {StyleSheet, View} from 'react-native';
import {useUser, useUserId} from '../../hooks/auth/useUser';
import {useArea} from '../../hooks/neighborhood/useArea';
import {spacing} from '../../theme/tokens';
import {CATEGORY_ICONS, formatProProfileSummary} from '../../utils/proProfiles';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Footnote from '../common/Footnote';
import LinkedText from '../common/LinkedText';
import ScrollContent from '../common/ScrollContent';
import UserAvatar from '../common/UserAvatar';
import SkillList from './SkillList';

const ProProfileDetails = ({profile}) => {
  const currentUserId = useUserId();
  const {displayName} = useUser(profile.userId);
  const {center} = useArea();
  return (
    <ScrollContent>
      <View style={styles.introduction}>
        <UserAvatar userId={profile.userId} size={96} />
        <AppText variant="heading" isCentered style={styles.name}>
          {displayName || profile.searchName}
        </AppText>
        <AppText isCentered>{profile.headline}</AppText>
        <Footnote icon={CATEGORY_ICONS[profile.category]}>
          {formatProProfileSummary(profile, center, currentUserId)}
        </Footnote>
      </View>
      {profile.skills.length > 0 && (
        <Card>
          <AppText role="heading" variant="bodyStrong">
            Skills
          </AppText>
          <SkillList skills={profile.skills} />
        </Card>
      )}
      {profile.description ? (
        <Card>
          <AppText role="heading" variant="bodyStrong">
            About
          </AppText>
          <LinkedText selectable text={profile.description} />
        </Card>
      ) : null}
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  introduction: {alignItems: 'center', gap: spacing.xs, padding: spacing.sm},
  name: {marginTop: spacing.sm, fontSize: 22, lineHeight: 28},
});

export default ProProfileDetails;
