import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

// A missing or invalid stored setting takes its default and leaves the others intact.
export const settingsSchema = z.object({
  colorScheme: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', 'zh-TW', 'en']).catch('system'),
  isSoundEnabled: z.boolean().catch(true),
  areRemindersEnabled: z.boolean().catch(true),
  isReminderPromptDismissed: z.boolean().catch(false),
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    settingsRestored: (_state, { payload: settings }) => settings,
    updateSettings: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
});

export const { settingsRestored, updateSettings } = settingsSlice.actions;
export const selectSettings = settingsSlice.selectSlice;
