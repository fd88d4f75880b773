import fc from 'fast-check';

import {
  buildAncSessions,
  buildClock,
  buildEpisode,
  buildLabour,
} from '../../../testing/recordBuilders';
import { computeProgress } from '../../domain/progress';
import { setLanguage } from '../../i18n';
import { listPartographPanels } from './partographPanels';
import { layOutPlot } from './plotLayout';
import { createTrendPlot } from './trendPlot';

const WIDTH = 296;

const createInteger = (min, max) => fc.integer({ min, max });

function listOutlyingDots(plot) {
  return layOutPlot(plot, WIDTH)
    .shapes.filter(({ tag }) => tag === 'circle')
    .filter(
      ({ attributes: { cx, cy, r } }) =>
        !(cx >= r && cx <= WIDTH - r && cy >= r && cy <= plot.height - r),
    );
}

beforeEach(() => setLanguage('en'));

test('any valid values, dated or not, are drawn inside their chart', () => {
  const fields = fc.record({
    bpSys: createInteger(50, 260),
    weightKg: createInteger(25, 200),
    fundalCm: createInteger(5, 50),
    fhrBpm: createInteger(50, 240),
    hbGdl: createInteger(2, 20),
    muacCm: createInteger(10, 60),
  });
  const pregnancies = fc.record({
    lmp: fc.constantFrom('2026-06-01', '2026-08-01', null),
    prePregnancyWeightKg: fc.option(createInteger(25, 200)),
  });
  const histories = fc.dictionary(createInteger(0, 330).map(String), fields, { minKeys: 1 });

  fc.assert(
    fc.property(pregnancies, histories, (pregnancy, fieldsByGaDays) => {
      const episode = buildEpisode({ pregnancy, sessions: buildAncSessions(fieldsByGaDays) });
      const { trends } = computeProgress(episode, buildClock());

      expect(trends.flatMap((trend) => listOutlyingDots(createTrendPlot(trend).plot))).toEqual([]);
    }),
  );
});

test('a labour without an observation has no panel', () => {
  expect(listPartographPanels(buildLabour())).toEqual([]);
});

test('the latent phase has the FHR from the admission on, and no dilation panel', () => {
  const panels = listPartographPanels(buildLabour({ '04:00': { dilationCm: 2, fhrBpm: 140 } }));

  expect(panels.map(({ field }) => field)).toEqual(['fhrBpm']);
  expect(panels[0].plot.series[0].points).toMatchObject([{ x: 1, y: 140 }]);
});

test('the alert line starts at the first active dilation, and the action line 4 hours later', () => {
  const [{ plot }] = listPartographPanels(buildLabour({ '04:00': { dilationCm: 6 } }));

  expect(plot.guides).toMatchObject([
    {
      text: 'Alert',
      points: [
        { x: 0, y: 6 },
        { x: 4, y: 10 },
      ],
    },
    {
      text: 'Action',
      points: [
        { x: 4, y: 6 },
        { x: 8, y: 10 },
      ],
    },
  ]);
});

test('a labour of 19 hours stays inside its chart', () => {
  const [{ plot }] = listPartographPanels(
    buildLabour({ '04:00': { dilationCm: 4 }, '23:00': { dilationCm: 9 } }),
  );

  expect(listOutlyingDots(plot)).toEqual([]);
});
