import dayjs from "dayjs";

/** A clock in the browser's time zone that can be set to an earlier day. It never passes the real time. */
export function createSampleClock() {
  const now = dayjs();
  let time = now;
  return {
    getTimestamp: () => time.toISOString(),
    getToday: () => time.format("YYYY-MM-DD"),
    setTime(daysAgo, minuteOfDay) {
      const requestedTime = now.subtract(daysAgo, "day").startOf("day").add(minuteOfDay, "minute");
      time = requestedTime.isAfter(now) ? now : requestedTime;
    },
  };
}
