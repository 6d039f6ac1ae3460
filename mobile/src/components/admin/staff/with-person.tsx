import type { Staff } from '@kitchen/core';
import type { ReactNode } from 'react';

import { useStaffList, type StaffRead } from '@/hooks/use-read';
import { byId } from '@/lib/lookup';

import { AfterRead, NothingToEdit } from '../parts/form-screen';

export const STAFF_HOME = '/admin/staff';

export interface PersonProps {
  person: Staff;
  taking: StaffRead['taking'];
}

interface Props {
  id: string;
  children: (found: PersonProps) => ReactNode;
}

export function WithPerson({ id, children }: Props) {
  const read = useStaffList();
  const place = { title: 'Staff', home: STAFF_HOME } as const;
  return (
    <AfterRead {...place} read={read} what="the staff">
      {(staff) => {
        const person = byId(staff, id);
        if (!person) return <NothingToEdit {...place} why="No such person" />;
        return children({ person, taking: read.taking });
      }}
    </AfterRead>
  );
}
