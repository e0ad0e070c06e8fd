import { createContext, useContext } from 'react';
import { type ExtractState, useStore } from 'zustand';
import type { Services } from '../services/services';
import type { Settings } from '../types/models';
import type { Stores } from './stores';

export const AppContext = createContext<{ services: Services; stores: Stores } | null>(null);

function useAppContext() {
  const context = useContext(AppContext);
  if (!context) throw new Error('AppContext has no provider above this component');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

/** For reading state inside an event handler, without subscribing to it. */
export function useStores(): Stores {
  return useAppContext().stores;
}

type Selector<Name extends keyof Stores, Value> = (state: ExtractState<Stores[Name]>) => Value;

export function useCalculator<Value>(selector: Selector<'calculator', Value>): Value {
  return useStore(useStores().calculator, selector);
}

export function usePlans<Value>(selector: Selector<'plans', Value>): Value {
  return useStore(useStores().plans, selector);
}

export function useSips<Value>(selector: Selector<'sips', Value>): Value {
  return useStore(useStores().sips, selector);
}

export function useChat<Value>(selector: Selector<'chat', Value>): Value {
  return useStore(useStores().chat, selector);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useStores().settings, (state) => state.settings[key]);
}

export function useCelebration() {
  return useStore(useStores().celebration);
}

export function useModel() {
  return useStore(useStores().model);
}

export function usePurchase() {
  return useStore(useStores().purchase);
}

export function useCurrentDate() {
  return useStore(useStores().clock, (state) => state.currentDate);
}
