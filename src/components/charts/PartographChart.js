import { getPartograph } from '../../domain/partograph';
import { t } from '../../i18n';
import { listPartographPanels } from '../../services/charts/partographPanels';
import { layOutPlot } from '../../services/charts/plotLayout';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { ChartNotice } from './ChartNotice';
import { Drawing } from './Drawing';
import { Legend } from './Legend';

function getNoticeCode({ observations, deliveredAt, disposition }) {
  if (deliveredAt || disposition) return 'ended';
  return observations?.length > 0 ? 'latent' : 'empty';
}

/** The FHR, dilation and contraction charts of an INC `session`. */
export function PartographChart({ session }) {
  return (
    <Column gap="md">
      {!getPartograph(session) && (
        <ChartNotice message={t(`progress.partograph.notices.${getNoticeCode(session.fields)}`)} />
      )}
      {listPartographPanels(session).map(({ field, title, summary, plot, legend }) => (
        <Column key={field} gap="xs">
          <AppText variant="label">{title}</AppText>
          <Drawing summary={summary} layOut={(width) => layOutPlot(plot, width)} />
          <Legend items={legend} />
        </Column>
      ))}
    </Column>
  );
}
