import { can, foldText, type User } from '@payables/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import type { PillProps } from '@/components';
import { useMe } from '@/data';
import { useMembersQuery } from '@/data/endpoints/company';
import { describePerson, isAway } from '../people';

export function usePeople() {
  const { user, company } = useMe();
  const members = useMembersQuery();
  const [search, setSearch] = useState('');

  const pillOf = (member: User): PillProps | undefined => {
    if (!member.active) return { label: 'Deactivated' };
    if (member.id === user.id) return { label: 'You', tone: 'good' };
    return isAway(member, company.today) ? { label: 'Away', tone: 'waiting' } : undefined;
  };

  const people = members.data
    ?.filter(({ name, email }) => foldText(`${name} ${email}`).includes(foldText(search.trim())))
    .sort((a, b) => Number(b.active) - Number(a.active) || a.name.localeCompare(b.name))
    .map((member) => ({
      id: member.id,
      name: member.name,
      note: `${member.email}\n${describePerson(member, company)}`,
      pill: pillOf(member),
      open:
        can(user.role, 'administer') && member.id !== user.id
          ? () => router.push({ pathname: '/settings/person', params: { id: member.id } })
          : undefined,
    }));

  return {
    list: { data: people, error: members.error, refetch: members.refetch },
    search,
    setSearch,
    invite: () => router.push('/settings/invite'),
  };
}
