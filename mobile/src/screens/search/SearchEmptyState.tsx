import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';

interface Props {
  hasQuery: boolean;
  scope: 'birthdays' | undefined;
  onClearQuery: () => void;
}

export function SearchEmptyState({ hasQuery, scope, onClearQuery }: Props): ReactNode {
  if (hasQuery) {
    return (
      <EmptyState
        icon="search"
        title="Nothing found"
        message="Try another spelling or fewer words."
        secondaryAction={{ label: 'New search', onPress: onClearQuery }}
      />
    );
  }
  return scope === 'birthdays' ? (
    <EmptyState icon="gift" title="Find a birthday" message="Type any part of a name." />
  ) : (
    <EmptyState
      icon="search"
      title="Find anything"
      message="Search events, tasks, lists and birthdays by name, place or note."
    />
  );
}
