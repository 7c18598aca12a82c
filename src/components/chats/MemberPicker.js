import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {MAX_GROUP_SIZE} from '../../../functions/shared/chats';
import {useRecentPeerIds} from '../../hooks/chats/useRecentPeerIds';
import {useToast} from '../../hooks/common/useToast';
import {spacing} from '../../theme/tokens';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import UserSearchList from '../common/UserSearchList';
import MemberChip from './MemberChip';

/** A screen that selects people to join memberIds, and submits their ids. */
const MemberPicker = ({title, memberIds, submitLabel, isPending, onSubmit}) => {
  const {showError} = useToast();
  const recentPeerIds = useRecentPeerIds();
  const [selectedIds, setSelectedIds] = useState([]);
  const totalCount = new Set([...memberIds, ...selectedIds]).size;

  const toggleUser = userId => {
    if (selectedIds.includes(userId)) {
      setSelectedIds(selectedIds.filter(id => id !== userId));
    } else if (totalCount >= MAX_GROUP_SIZE) {
      showError({code: 'group-full'});
    } else if (!memberIds.includes(userId)) {
      setSelectedIds([...selectedIds, userId]);
    }
  };

  const renderTrailing = ({id}) => {
    if (memberIds.includes(id)) {
      return (
        <AppText variant="metadata" color="secondaryText">
          Member
        </AppText>
      );
    }
    return selectedIds.includes(id) ? (
      <View accessible role="img" aria-label="Selected">
        <Icon name="check-circle" color="accent" />
      </View>
    ) : (
      <Icon name="circle-outline" color="secondaryText" />
    );
  };

  const header = (
    <ScreenHeader
      title={title}
      subtitle={`${totalCount} of ${MAX_GROUP_SIZE} people`}>
      <Button
        label={submitLabel}
        isCompact
        isDisabled={selectedIds.length === 0}
        isLoading={isPending}
        onPress={() => onSubmit(selectedIds)}
        style={styles.submit}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <UserSearchList
        suggestedUserIds={recentPeerIds}
        onSelect={({id}) => toggleUser(id)}
        renderTrailing={renderTrailing}>
        <View>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.chips}>
            {[...selectedIds].reverse().map(id => (
              <MemberChip
                key={id}
                userId={id}
                onRemove={() => toggleUser(id)}
              />
            ))}
          </ScrollView>
        </View>
      </UserSearchList>
    </Screen>
  );
};

const styles = StyleSheet.create({
  submit: {marginRight: spacing.md, paddingHorizontal: spacing.xl},
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});

export default MemberPicker;
