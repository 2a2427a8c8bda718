import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

export const useStores = () => useContext(StoresContext);

export const useProfile = () => useStore(useStores().profile.state, (state) => state.profile);

export const useToday = () => useStore(useStores().day.state, (state) => state.today);

export const useAccessLevel = () => useStore(useStores().access.state, (state) => state.level);

export const useSessionState = (selector) => useStore(useStores().session.state, selector);
