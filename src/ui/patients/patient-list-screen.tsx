import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAXIMUM_QUERY_LENGTH } from '@/hooks/use-product-search';
import { useUser } from '@/hooks/use-session';
import { useSharedPatientList } from '@/hooks/use-shared-patient-list';
import { isolateText } from '@/i18n';
import { AccountButton } from '@/ui/account/account-button';
import {
  EmptyState,
  ListRow,
  ListScreen,
  RowGroup,
  SearchField,
  SectionHeading,
  SkeletonList,
} from '@/ui/components';
import { RefreshFailureBanner } from '@/ui/loading/refresh-failure-banner';

import { PatientCard } from './patient-card';
import { PatientLoadState } from './patient-load-state';

export function PatientListScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { licenceNo } = useUser();
  const [searchText, setSearchText] = useState('');
  const list = useSharedPatientList(searchText);
  const hasSearchText = searchText.trim() !== '';
  const hasLoadFailed = !list.items && !!list.error;
  const hasItems = !!list.items?.length;

  function renderEmptyContent(): ReactElement {
    if (!list.items || list.error) return <PatientLoadState {...list} />;
    if (list.isSearching) return <SkeletonList />;
    if (hasSearchText) {
      return (
        <EmptyState
          illustration="search"
          title={t('patients.noMatchTitle')}
          message={t('patients.noMatchMessage')}
        />
      );
    }
    return (
      <EmptyState
        illustration="patients"
        title={t('patients.emptyTitle')}
        message={t('patients.emptyMessage', { licenceNo: isolateText(licenceNo ?? '') })}
      />
    );
  }

  return (
    <ListScreen
      title={t('tabs.patients')}
      subtitle={t('patients.subtitle')}
      headerAction={<AccountButton />}
      data={list.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PatientCard patient={item} />}
      onEndReached={list.fetchNextPage}
      onRefresh={list.refresh}
      isRefreshing={list.isRefreshing}
      emptyContent={renderEmptyContent()}
      listFooter={list.isFetchingNextPage ? <SkeletonList rowCount={1} /> : null}
      listHeader={
        <>
          <SearchField
            label={t('patients.search')}
            value={searchText}
            onChangeText={setSearchText}
            maxLength={MAXIMUM_QUERY_LENGTH}
            isLoading={list.isSearching}
          />
          {!hasSearchText && !hasLoadFailed && (
            <RowGroup>
              <ListRow
                icon="document-text-outline"
                title={t('prescriptions.all')}
                onPress={() => router.push('/prescriptions')}
              />
            </RowGroup>
          )}
          {hasItems && <RefreshFailureBanner {...list} />}
          {hasItems && <SectionHeading title={t('patients.count', { count: list.totalCount })} />}
        </>
      }
    />
  );
}
