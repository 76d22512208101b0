import { addMonths } from "date-fns/addMonths";
import { useEffect, useState } from "react";
import { closestApproaches, visibleApproaches } from "../../domain/sky/findPasses.js";

const MONTHS = 12;

/** Searches twelve months, one in each turn of the event loop. Gives `{ percent }` and then `{ passes, nearest }`. */
export default function useYearSearch({ body, observer, sight, nowMs }) {
  const [search, setSearch] = useState({ percent: 0 });

  useEffect(() => {
    const found = [];
    const startOf = (month) => addMonths(nowMs, month).getTime();
    let timer;
    function searchMonth(month) {
      if (month === MONTHS) return setSearch(visibleApproaches(found, body, sight, observer));
      found.push(...closestApproaches(body, sight, startOf(month), startOf(month + 1), observer));
      setSearch({ percent: Math.round((100 * month) / MONTHS) });
      timer = setTimeout(() => searchMonth(month + 1));
    }
    timer = setTimeout(() => searchMonth(0));
    return () => clearTimeout(timer);
  }, [body, observer, sight, nowMs]);

  return search;
}
