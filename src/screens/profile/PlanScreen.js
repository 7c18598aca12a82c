import {StyleSheet, View} from 'react-native';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import ConcentricRings from '../../components/common/ConcentricRings';
import Footnote from '../../components/common/Footnote';
import Icon from '../../components/common/Icon';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import PlanComparison from '../../components/profile/PlanComparison';
import {useIsShortWindow} from '../../hooks/common/useIsShortWindow';
import {usePlan} from '../../hooks/profile/usePlan';
import {spacing} from '../../theme/tokens';
import {getErrorMessage} from '../../utils/errorMessages';

const MESSAGES_BY_STATUS = {
  purchased: 'Thank you. Turning on Plus…',
  pending:
    'Your purchase is pending. If Plus isn’t on once the store confirms it, tap Restore purchase.',
  cancelled: 'Purchase cancelled. You weren’t charged.',
  none: 'There’s no purchase to restore on this store account.',
  unavailable: 'Purchases are unavailable in this version of Earshot.',
};

const getBannerProps = ({offer, outcome}) => {
  if (offer.error) {
    return {
      tone: 'warning',
      message: getErrorMessage(offer.error),
      actionLabel: 'Retry',
      onAction: offer.retry,
    };
  }
  if (offer.data?.isAvailable === false) {
    return {message: MESSAGES_BY_STATUS.unavailable};
  }
  if (outcome?.error) {
    return {tone: 'error', message: getErrorMessage(outcome.error)};
  }
  return outcome && {message: MESSAGES_BY_STATUS[outcome.status]};
};

const PlanScreen = () => {
  const billing = usePlan();
  const {offer} = billing;
  const isPlus = billing.plan === 'plus';
  const isShortWindow = useIsShortWindow();
  const bannerProps = getBannerProps(billing);

  const footer = !isPlus && (
    <>
      {bannerProps && <Banner aria-live="polite" {...bannerProps} />}
      {offer.isLoading && <Button label="Get Plus" isLoading />}
      {offer.data?.isAvailable && (
        <View>
          <Button
            label={`Get Plus · ${offer.data.priceLabel}`}
            isLoading={billing.isPurchasing}
            onPress={billing.purchasePlan}
          />
          <Button
            label="Restore purchase"
            variant="text"
            isCompact
            isLoading={billing.isRestoring}
            onPress={billing.restorePlan}
          />
        </View>
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Plan" />} footer={footer}>
      <ScrollContent>
        <View style={styles.introduction}>
          {!isShortWindow && (
            <ConcentricRings size={104} coreSize={60}>
              <Icon
                name={isPlus ? 'check-bold' : 'star-four-points'}
                size={30}
                color="onFill"
              />
            </ConcentricRings>
          )}
          <AppText
            variant="title"
            isCentered
            style={!isShortWindow && styles.title}>
            {isPlus ? 'You have Plus' : 'Earshot Plus'}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {isPlus
              ? 'Manage or cancel it in your app store.'
              : 'You’re on the free plan.'}
          </AppText>
        </View>
        <PlanComparison />
        <Footnote>If Plus ends, nothing of yours is deleted.</Footnote>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: {alignItems: 'center', gap: spacing.xs},
  title: {marginTop: spacing.sm},
});

export default PlanScreen;
