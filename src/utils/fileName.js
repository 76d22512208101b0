// At four bytes each, this stays under the 255 bytes that a file name may have.
const MAX_CHARACTERS = 60;

/** A user's words as a file name that is safe on every system and in a URI. */
export function fileName(title, extension) {
  const words = title.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, " ").replace(/^[ -]+/, "");
  return `${[...words].slice(0, MAX_CHARACTERS).join("").trim() || "Thumbrule"}.${extension}`;
}
