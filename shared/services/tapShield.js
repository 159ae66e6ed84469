// Raises `TapShield`.
import { create } from 'zustand';

export const useShieldCount = create(() => 0);

export const shieldTaps = () => useShieldCount.setState((count) => count + 1);
