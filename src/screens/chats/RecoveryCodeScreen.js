import CodeCard from '../../components/chats/CodeCard';
import KeyIntroduction from '../../components/chats/KeyIntroduction';
import RestoreBanner from '../../components/chats/RestoreBanner';
import Button from '../../components/common/Button';
import ErrorState from '../../components/common/ErrorState';
import Footnote from '../../components/common/Footnote';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import Skeleton from '../../components/common/Skeleton';
import {splitRecoveryCode} from '../../crypto/recoveryCode';
import {useCopyText} from '../../hooks/chats/useMessageActions';
import {
  useAreChatsLocked,
  useRecoveryCode,
} from '../../hooks/chats/useRecovery';

const RecoveryCodeScreen = ({navigation}) => {
  const isLocked = useAreChatsLocked();
  const {recoveryCode, error, retry, confirmSaved} = useRecoveryCode();
  const copyText = useCopyText();
  const groups = recoveryCode && !isLocked && splitRecoveryCode(recoveryCode);

  const handleSaved = () => {
    confirmSaved();
    navigation.goBack();
  };

  const renderPlaceholder = () => {
    if (isLocked) {
      return <RestoreBanner />;
    }
    return error ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <Skeleton rowCount={1} cardHeight={102} />
    );
  };

  return (
    <Screen
      header={<ScreenHeader title="Recovery code" />}
      footer={groups && <Button label="I’ve saved it" onPress={handleSaved} />}>
      <ScrollContent>
        <KeyIntroduction icon="key">
          This code restores your chats on a new phone. Write it down or keep it
          in a password manager.
        </KeyIntroduction>
        {groups ? (
          <>
            <CodeCard label="Recovery code" groups={groups} />
            <Button
              label="Copy code"
              icon="content-copy"
              variant="secondary"
              isCompact
              onPress={() => copyText(groups.join('-'))}
            />
            <Footnote>
              Never share it. Earshot has no copy and can’t replace it.
            </Footnote>
          </>
        ) : (
          renderPlaceholder()
        )}
      </ScrollContent>
    </Screen>
  );
};

export default RecoveryCodeScreen;
