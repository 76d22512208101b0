/** The share of a new value that a low-pass with this time constant takes after `dtS`, whatever the sample rate. */
export const smoothingShare = (dtS, timeConstantS) => 1 - Math.exp(-dtS / timeConstantS);
