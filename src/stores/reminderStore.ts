import { create } from 'zustand';

export const useReminderStore = create(() => ({ areRemindersOff: false }));
