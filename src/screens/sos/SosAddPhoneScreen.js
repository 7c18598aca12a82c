import {useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';
import {phoneContactSchema} from '../../../functions/shared/sos';
import Button from '../../components/common/Button';
import DiscardChangesDialog from '../../components/common/DiscardChangesDialog';
import FormContent from '../../components/common/FormContent';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SelectField from '../../components/common/SelectField';
import SmsConsentField from '../../components/sos/SmsConsentField';
import {useServices} from '../../context/ServicesContext';
import {useSchemaForm} from '../../hooks/common/useSchemaForm';
import {
  useAddPhoneContact,
  useInvitationToast,
} from '../../hooks/sos/useSosContacts';
import {ROUTES} from '../../navigation/routes';
import {describePhoneNumber, getCountry} from '../../utils/countries';

const SosAddPhoneScreen = ({navigation, route}) => {
  const {locale} = useServices();
  const showOutcome = useInvitationToast();
  const scrollRef = useRef(null);
  const {
    name = '',
    phoneNumber = '',
    regionCode = getCountry(locale.getRegionCode()).id,
  } = route.params ?? {};
  const form = useSchemaForm(phoneContactSchema, {
    name,
    phoneNumber,
    regionCode,
    smsConsent: false,
  });
  const {control, formState, setValue, clearErrors} = form;
  const {country, formattedNumber} = describePhoneNumber(
    form.watch('phoneNumber'),
    regionCode,
  );
  const [addContact, isSaving] = useAddPhoneContact({
    onSuccess: result => {
      showOutcome(result);
      navigation.goBack();
    },
  });

  // The country screen returns its choice as a route parameter.
  useEffect(() => {
    setValue('regionCode', regionCode);
    clearErrors('phoneNumber');
  }, [clearErrors, regionCode, setValue]);

  const handleSubmit = form.handleSubmit(addContact, errors => {
    if (!errors.name && !errors.phoneNumber) {
      Keyboard.dismiss();
      scrollRef.current.scrollToEnd();
    }
  });

  return (
    <Screen
      header={<ScreenHeader title="Add a phone contact" />}
      footer={
        <Button
          label="Save and send code"
          isLoading={isSaving}
          onPress={handleSubmit}
        />
      }>
      <FormContent isSaving={isSaving} ref={scrollRef}>
        <FormField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('phoneNumber')}
        />
        <SelectField
          label="Country"
          valueText={country.name}
          detailText={country.callingCode}
          onPress={() =>
            navigation.navigate(ROUTES.SOS_COUNTRY, {regionCode: country.id})
          }
        />
        <FormField
          control={control}
          name="phoneNumber"
          label="Mobile number"
          inputMode="tel"
          autoComplete="off"
          hint={formattedNumber && `We’ll text ${formattedNumber}`}
        />
        <SmsConsentField control={control} />
      </FormContent>
      <DiscardChangesDialog hasChanges={formState.isDirty && !isSaving} />
    </Screen>
  );
};

export default SosAddPhoneScreen;
