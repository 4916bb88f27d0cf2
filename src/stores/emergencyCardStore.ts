import { useStore } from 'zustand';

import {
  EMPTY_EMERGENCY_CARD,
  type EmergencyCard,
  type EmergencyCardFieldName,
} from '@/src/types/emergencyCard';

import { createValueStore } from './persistence/createValueStore';

export const emergencyCardStore = createValueStore('emergencyCard', EMPTY_EMERGENCY_CARD);

export function useEmergencyCard(): EmergencyCard {
  return useStore(emergencyCardStore.state);
}

export function useEmergencyCardField(fieldName: EmergencyCardFieldName): string {
  return useStore(emergencyCardStore.state, (card) => card[fieldName]);
}

export function updateEmergencyCard(changes: Partial<EmergencyCard>): void {
  emergencyCardStore.state.setState(changes);
}
