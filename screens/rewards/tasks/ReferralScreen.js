import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { DetailRow } from '../../../components/DetailRow.js';
import { DiscardGuard } from '../../../components/DiscardGuard.js';
import { FormField } from '../../../components/FormField.js';
import { ListGroup } from '../../../components/ListGroup.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { CODE_INPUT_PROPS } from '../../../constants/keyboard.js';
import { SPACING } from '../../../constants/layout.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { referralSchema } from '../../../domain/rewards/referrals.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { useToast } from '../../../hooks/useToast.js';
import { selectIsOnline } from '../../../store/network.js';
import { getReferral } from '../../../store/rewards/api.js';
import { redeemReferralCode } from '../../../store/rewards/thunks.js';
import { selectUser } from '../../../store/session/slice.js';
import { CopyButton } from '../CopyButton.js';
import { RewardsPage } from '../RewardsPage.js';
import { usePayoutFeedback } from '../usePayoutFeedback.js';

function OwnCodeCard({ bonusCoins }) {
  const { t } = useTranslation('rewards');
  const { sharing } = useServices();
  const { showError } = useToast();
  const { referralCode } = useSelector(selectUser);

  function shareCode() {
    sharing.shareText(t('referral.shareMessage', { code: referralCode, coins: bonusCoins })).catch(showError);
  }

  return (
    <Card tone="accent">
      <Text variant="section" color="accentText" align="center">
        {t('referral.ownCode')}
      </Text>
      <Text
        variant="display"
        align="center"
        isMonospace
        selectable
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.code}
      >
        {referralCode}
      </Text>
      <Text variant="footnote" align="center">
        {t('referral.explanation', { coins: bonusCoins })}
      </Text>
      <Row gap={SPACING.sm}>
        <CopyButton variant="card" text={referralCode} style={styles.button} />
        <Button icon="share-outline" label={t('common:share')} onPress={shareCode} style={styles.button} />
      </Row>
    </Card>
  );
}

function RedeemForm({ bonusCoins }) {
  const { t } = useTranslation('rewards');
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const announcePayout = usePayoutFeedback();
  const { control, submit, isSubmitting } = useSchemaForm({
    schema: referralSchema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => announcePayout(await dispatch(redeemReferralCode(code))),
    fieldsByErrorCode: { REFERRAL_CODE_UNKNOWN: 'code', REFERRAL_CODE_OWN: 'code', REFERRAL_MUTUAL: 'code' },
  });

  return (
    <Card>
      <FormField
        control={control}
        name="code"
        label={t('referral.friendCode')}
        hint={t('referral.hint', { coins: bonusCoins })}
        {...CODE_INPUT_PROPS}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button
        variant="secondary"
        label={t('referral.redeem')}
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={submit}
      />
      <DiscardGuard control={control} />
    </Card>
  );
}

export function ReferralScreen() {
  const { t } = useTranslation('rewards');
  return (
    <RewardsPage title={t('links.referral.title')} endpoint={getReferral}>
      {({ friendCount, hasRedeemed, bonusCoins }) => (
        <>
          <OwnCodeCard bonusCoins={bonusCoins} />
          <ListGroup>
            <DetailRow label={t('referral.friendCount')} value={friendCount} />
          </ListGroup>
          {hasRedeemed ? (
            <Banner tone="green" icon="checkmark-circle-outline" message={t('referral.redeemed')} />
          ) : (
            <RedeemForm bonusCoins={bonusCoins} />
          )}
        </>
      )}
    </RewardsPage>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
  button: { flex: 1 },
});
