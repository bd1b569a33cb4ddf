import { type Comparison, dayOfDate, type Figures, isClear, SCORES } from '@rdt/core';

import { t } from '../i18n';
import { describeChange, describeLongView, type VerdictText } from '../i18n/describe-change';
import { describeDistance } from '../i18n/describe-distance';
import { describeEventCard } from '../i18n/describe-event-card';
import { describePattern } from '../i18n/describe-pattern';
import {
  formatAverage,
  formatCategory,
  formatDate,
  formatKnownTrigger,
  formatRecovery,
  formatScoreMeaning,
  joinFacts,
} from '../i18n/format';
import { formatCount, formatShare } from '../i18n/format-insights';
import { type Content, html, paragraph, remark, section, table } from './markup';
import { noteOf, type SummaryPage } from './page';
import { hardest, snapsAndBites } from './reaction-lists';
import { trendChart } from './trend-chart';

const averageOf = ({ average, count }: Pick<Figures, 'average' | 'count'>): string =>
  count === 0
    ? t('common.none')
    : t('summary.averageOf', { average: formatAverage(average), count });

function profile(page: SummaryPage): Content {
  const { breed, sex, birthDate, knownTriggers, thresholdNotes } = page.dog;
  const triggers = knownTriggers.map(formatKnownTrigger).join('; ');
  return [
    paragraph(
      joinFacts(
        breed,
        sex !== 'unknown' && t(`dogs.sexes.${sex}`),
        birthDate && t('summary.born', { date: formatDate(dayOfDate(birthDate)) }),
      ),
    ),
    paragraph(triggers && t('summary.knownTriggers', { triggers })),
    noteOf(thresholdNotes, page),
  ];
}

const verdictRow = (what: Content, words: VerdictText, { earlier, recent }: Comparison) => [
  what,
  averageOf(earlier),
  averageOf(recent),
  html`<b>${joinFacts(words.answer, words.strength)}</b>${remark(words.note)}`,
];

function verdicts({ summary: { change, longView, eventCards, events }, today }: SummaryPage) {
  return section(
    t('summary.verdicts'),
    table(
      [t('summary.compared'), t('summary.before'), t('summary.after'), t('summary.verdict')],
      [
        verdictRow(t('summary.fourWeeks'), describeChange(change), change),
        ...(longView
          ? [verdictRow(t('summary.longView'), describeLongView(longView), longView)]
          : []),
        ...eventCards.map((card) => {
          const { id, label } = card.event;
          const number = events.findIndex((event) => event.id === id) + 1;
          const words = describeEventCard(card, today);
          return verdictRow(t('summary.event', { number, label }), words, card);
        }),
      ],
    ),
  );
}

const trend = (page: SummaryPage) =>
  section(
    t('summary.trend'),
    trendChart(page.summary),
    html`<ol>
      ${page.summary.events.map(({ day, kind, label, note }) => {
        const facts = joinFacts(formatDate(day), t(`events.kind.${kind}`), label);
        return html`<li>${facts}${noteOf(note, page)}</li>`;
      })}
    </ol>`,
  );

function triggers({ summary }: SummaryPage) {
  const rows = summary.categories.map(({ category, calmShare, ...figures }) => {
    const change = summary.categoryChanges.find((each) => each.category === category);
    const outlook = summary.distanceOutlooks.find((each) => each.category === category);
    const recovery = summary.recovery.byCategory.find((each) => each.category === category);
    const lately = change && change.verdict.kind !== 'none' && describeChange(change);
    const long = change?.longView && isClear(change.longView.verdict) && change.longView;
    const distance = outlook && outlook.kind !== 'noDistances' && describeDistance(outlook);
    return [
      html`<b>${formatCategory(category)}</b>`,
      averageOf(figures),
      formatShare(calmShare),
      recovery ? formatRecovery(recovery.median) : t('common.none'),
      [
        lately && joinFacts(lately.answer, lately.strength),
        long && remark(describeLongView(long).answer),
      ],
      distance && [distance.answer, remark(distance.note)],
    ];
  });
  const columns = ['trigger', 'score', 'calm', 'settles', 'lately', 'distance'] as const;
  const { practice } = summary;
  return section(
    t('summary.triggers'),
    table(
      columns.map((column) => t(`summary.column.${column}`)),
      rows,
    ),
    practice &&
      remark(
        t('summary.practice', { practice: averageOf(practice), real: averageOf(practice.real) }),
      ),
  );
}

const patterns = ({ summary }: SummaryPage) =>
  section(
    t('summary.patterns'),
    summary.patterns.length === 0 && paragraph(t('summary.noPatterns')),
    summary.patterns.map(({ situation, inside, outside }) =>
      paragraph([
        html`<b>${describePattern(situation).sentence}:</b> `,
        t('summary.against', { inside: averageOf(inside), outside: averageOf(outside) }),
      ]),
    ),
  );

const recovery = ({
  summary: {
    recovery: { usual, byBand },
  },
}: SummaryPage) =>
  section(
    t('summary.recovery'),
    paragraph(
      usual
        ? t('summary.usualRecovery', { median: formatRecovery(usual.median), count: usual.count })
        : t('summary.noRecovery'),
    ),
    remark(
      joinFacts(
        ...byBand.map(({ band, median }) =>
          t(`summary.recoveryAfter.${band}`, { median: formatRecovery(median) }),
        ),
      ),
    ),
  );

const scale = () =>
  section(
    t('summary.scale'),
    html`<ol class="scale">
      ${SCORES.map((score) => html`<li>${formatScoreMeaning(score)}</li>`)}
    </ol>`,
    remark(t('summary.method')),
  );

function totals({ summary: { total } }: SummaryPage) {
  const presets = total.presets > 0 && t('summary.presets', { count: total.presets });
  const average =
    total.count > 0 && t('summary.average', { average: formatAverage(total.average) });
  return paragraph(joinFacts(formatCount(total), average, presets));
}

/** In the order in which a vet or trainer would ask. None reads a position. */
export function summarySections(page: SummaryPage): Content {
  const ofRange = page.summary.total.count > 0 ? [trend, triggers, patterns] : [];
  return [profile, totals, verdicts, snapsAndBites, ...ofRange, recovery, hardest, scale].map(
    (draw) => draw(page),
  );
}
