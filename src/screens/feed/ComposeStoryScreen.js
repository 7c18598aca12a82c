import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import FullMedia from '../../components/feed/FullMedia';
import SensitiveSwitch from '../../components/feed/SensitiveSwitch';
import StoryBackdrop from '../../components/feed/StoryBackdrop';
import CommunityRulesSheet from '../../components/moderation/CommunityRulesSheet';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {useStorySubmission} from '../../hooks/feed/usePublishing';
import {radii, spacing} from '../../theme/tokens';

/** The route has `{media}`, which holds the photo or video that was picked. */
const ComposeStoryScreen = ({route}) => {
  const styles = useThemedStyles(createStyles);
  const {media} = route.params;
  const [{type, uri}] = media;
  const [isSensitive, setIsSensitive] = useState(false);
  const {submitDraft, isSubmitting, rulesGate} = useStorySubmission();

  return (
    <Screen
      header={
        <ScreenHeader
          title="New story"
          subtitle="Followers see it for 24 hours"
        />
      }
      footer={
        <>
          <SensitiveSwitch value={isSensitive} onChange={setIsSensitive} />
          <Button
            label="Share story"
            isLoading={isSubmitting}
            onPress={() => submitDraft({media, isSensitive})}
          />
        </>
      }>
      <View style={styles.preview}>
        {type === 'image' && <StoryBackdrop uri={uri} blurRadius={24} />}
        <FullMedia type={type} uri={uri} hasControls />
      </View>
      <CommunityRulesSheet gate={rulesGate} />
    </Screen>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    preview: {
      flex: 1,
      marginTop: spacing.xs,
      marginHorizontal: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.outline,
      overflow: 'hidden',
      backgroundColor: colors.mediaBackground,
    },
  });

export default ComposeStoryScreen;
