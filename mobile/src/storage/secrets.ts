import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

export const secrets: StateStorage = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};
