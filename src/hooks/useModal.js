import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

const useModalStore = create(() => ({ openCount: 0 }));

function changeOpenCount(delta) {
  useModalStore.setState(({ openCount }) => ({ openCount: openCount + delta }));
}

/** Registers a sheet or dialog while it is mounted, and closes the keyboard that would cover it. */
export function useModal() {
  useEffect(() => {
    Keyboard.dismiss();
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, []);
}

export const useIsModalOpen = () => useModalStore(({ openCount }) => openCount > 0);
