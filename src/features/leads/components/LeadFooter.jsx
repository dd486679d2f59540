import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { Button, layoutStyles, Row, useAction, useDialogs } from '../../../design-system';

/** The main actions of a lead that is not converted. */
export function LeadFooter({ lead, leadActions: { advanceLead, disqualifyLead, reopenLead } }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();

  async function offerQualification() {
    const isConfirmed = await confirmAction({
      title: t('errors:LEAD_NOT_QUALIFIED'),
      message: t('convert.qualifyMessage'),
      confirmLabel: t('convert.qualifyAndContinue'),
      tone: 'primary',
    });
    return isConfirmed && advanceLead(lead, 'qualified');
  }

  const [startConversion] = useAction(async () => {
    if (lead.status === 'qualified' || (await offerQualification())) {
      navigation.navigate(ROUTES.CONVERT_LEAD, { id: lead.id });
    }
  });

  if (lead.status === 'disqualified') {
    return (
      <Button
        variant="tonal"
        icon={RotateCcw}
        label={t('reopen.action')}
        onPress={() => reopenLead(lead)}
      />
    );
  }
  return (
    <Row align="stretch">
      <Button
        variant="tonal"
        tone="neutral"
        label={t('disqualify.action')}
        onPress={() => disqualifyLead(lead)}
      />
      <Button
        label={t('convert.action')}
        trailingIcon={ArrowRight}
        onPress={startConversion}
        style={layoutStyles.fill}
      />
    </Row>
  );
}
