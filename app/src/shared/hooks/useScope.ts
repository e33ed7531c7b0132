import type { Company, LinkedApartment, User, UserRole } from '@podyezd/domain';
import { createContext, useContext } from 'react';
import { useSessionStore } from '@/store/sessionStore';

/** The selected apartment's company in resident mode, and the employer in the team modes. */
export const CompanyContext = createContext<Company | null>(null);

export const ApartmentContext = createContext<LinkedApartment | null>(null);

export const UserContext = createContext<User | null>(null);

export function requireProvided<Value>(value: Value | null, contextName: string): Value {
  if (value === null) throw new Error(`${contextName} has no provider`);
  return value;
}

export function useCurrentUser(): User {
  return requireProvided(useContext(UserContext), 'UserContext');
}

export function useCurrentCompany(): Company {
  return requireProvided(useContext(CompanyContext), 'CompanyContext');
}

export function useCurrentApartment(): LinkedApartment {
  return requireProvided(useContext(ApartmentContext), 'ApartmentContext');
}

export function useAppMode(): UserRole {
  const { role } = useCurrentUser();
  return useSessionStore((state) => state.prefersResidentMode) ? 'resident' : role;
}
