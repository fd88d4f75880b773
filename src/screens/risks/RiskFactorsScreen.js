import { useRef, useState } from 'react';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/States';
import { listFactorStates } from '../../domain/factorStates';
import { RISK_GROUPS } from '../../domain/riskCatalogue';
import { t } from '../../i18n';
import { getRiskGroupLabel } from '../../i18n/clinicalText';
import { useClockStore } from '../../store/clockStore';
import { withRecords } from '../sessions/withRecords';
import { FactorCard } from './FactorCard';
import { searchFactors } from './factorText';
import { RiskOverviewCard } from './RiskOverviewCard';
import { SuggestionBanners } from './SuggestionBanners';

const filterByState = (factorStates, expectedState) =>
  factorStates.filter(({ state }) => state === expectedState);

/** Returns RISK_GROUPS, those with an active factor first. */
function sortGroups(factorStates) {
  const activeCodes = filterByState(factorStates, 'active').map(({ factor }) => factor.group);
  return [
    ...RISK_GROUPS.filter(({ code }) => activeCodes.includes(code)),
    ...RISK_GROUPS.filter(({ code }) => !activeCodes.includes(code)),
  ];
}

function GroupCards({ groups, factorStates, ...cardProps }) {
  return groups.map(({ code, severity }) => (
    <FactorCard
      key={code}
      title={getRiskGroupLabel(code)}
      trailing={<Chip tone={severity} label={t(`risks.severities.${severity}`)} />}
      factorStates={factorStates.filter(({ factor }) => factor.group === code)}
      {...cardProps}
    />
  ));
}

function SearchResults({ query, factorStates, ...listProps }) {
  const matches = searchFactors(factorStates, query);
  if (matches.length > 0) return <GroupCards {...listProps} factorStates={matches} />;
  return (
    <EmptyState
      icon="search-off"
      tone="neutral"
      title={t('risks.search.noMatchTitle')}
      message={t('risks.search.noMatchMessage')}
    />
  );
}

function ActiveFactors({ factorStates, onShowAll, ...listProps }) {
  const activeStates = filterByState(factorStates, 'active');
  return (
    <>
      {activeStates.length === 0 && (
        <EmptyState
          icon="fact-check"
          title={t('clinical.noActiveFactor')}
          message={t('risks.empty.message')}
          action={{ variant: 'outline', label: t('risks.empty.action'), onPress: onShowAll }}
        />
      )}
      <GroupCards {...listProps} factorStates={activeStates} />
      <FactorCard
        {...listProps}
        title={t('clinical.factorStates.cleared')}
        factorStates={filterByState(factorStates, 'cleared')}
      />
    </>
  );
}

function FactorCatalogue(listProps) {
  const { episode, factorStates, isReadOnly } = listProps;
  const [view, setView] = useState('all');
  const activeCount = filterByState(factorStates, 'active').length;
  const viewOptions = [
    { value: 'active', label: t('risks.views.active', { count: activeCount }) },
    { value: 'all', label: t('risks.views.all', { count: factorStates.length }) },
  ];
  return (
    <>
      <RiskOverviewCard episode={episode} />
      {isReadOnly ? (
        <Banner
          tone="neutral"
          icon="lock-outline"
          message={t(`risks.readOnly.${episode.patient.archived ? 'archived' : 'closed'}`)}
        />
      ) : (
        <SuggestionBanners episode={episode} />
      )}
      <SegmentedControl options={viewOptions} value={view} onChange={setView} />
      {view === 'all' ? (
        <GroupCards {...listProps} />
      ) : (
        <ActiveFactors {...listProps} onShowAll={() => setView('all')} />
      )}
    </>
  );
}

function RiskFactors({ episode }) {
  const factorStates = listFactorStates(episode, useClockStore());
  // The order is fixed when the screen opens, so a row does not move when it is switched.
  const [groups] = useState(() => sortGroups(factorStates));
  const [query, setQuery] = useState(null);
  const scrollRef = useRef(null);
  const isSearching = query !== null;
  const isReadOnly = episode.patient.archived || Boolean(episode.pregnancy.closedOn);
  const listProps = { episode, groups, factorStates, isReadOnly };

  function handleSearchToggle() {
    setQuery(isSearching ? null : '');
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  const searchButton = (
    <IconButton
      icon={isSearching ? 'search-off' : 'search'}
      label={t(isSearching ? 'risks.search.close' : 'risks.search.placeholder')}
      onPress={handleSearchToggle}
    />
  );
  return (
    <Screen
      title={t('risks.title')}
      subtitle={episode.patient.name}
      headerTrailing={searchButton}
      scrollRef={scrollRef}
    >
      {isSearching ? (
        <>
          <SearchBar
            autoFocus
            placeholder={t('risks.search.placeholder')}
            value={query}
            onChange={setQuery}
          />
          <SearchResults {...listProps} query={query} />
        </>
      ) : (
        <FactorCatalogue {...listProps} />
      )}
    </Screen>
  );
}

export const RiskFactorsScreen = withRecords(RiskFactors);
