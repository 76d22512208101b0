import { clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";
import { typeScale } from "./theme.js";

const merge = extendTailwindMerge({
  extend: {
    theme: { borderRadius: ["button", "card", "dock"] },
    classGroups: { "font-size": [{ text: Object.keys(typeScale) }] },
  },
});

/** Joins class names; of two that clash, the later wins. */
export const joinClasses = (...classes) => merge(clsx(classes));
