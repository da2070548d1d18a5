import { createSlice } from "@reduxjs/toolkit";
import { getLocalTime } from "@/utils/date";

/** The one source of "today" for the screens. */
export const clockSlice = createSlice({
  name: "clock",
  initialState: { today: null, hour: null, timeZone: null },
  reducers: {
    setClock: (state, { payload }) => payload,
  },
  selectors: {
    selectToday: (state) => state.today,
    selectHour: (state) => state.hour,
    selectTimeZone: (state) => state.timeZone,
  },
});

export const { selectToday, selectHour, selectTimeZone } = clockSlice.selectors;

export function refreshClock() {
  return (dispatch, getState, { clock, device }) => {
    const timeZone = device.getTimeZone();
    const hour = getLocalTime(clock.getTimestamp(), timeZone).hour();
    dispatch(clockSlice.actions.setClock({ today: clock.getToday(), hour, timeZone }));
  };
}
