/** Tissue colours that the recipes of several crops share. */
export const PALE_GREEN = 0xa3bf4e;
export const YELLOW_GREEN = 0xc6cb55;
export const YELLOW = 0xe6cf45;
export const IVORY = 0xf1eab0;
export const ORANGE = 0xdf9a2e;
export const BRONZE = 0x8c7530;
export const TAN = 0xc9a26b;
export const BROWN = 0x9a6232;
export const RUST = 0x9a4a22;
export const DARK_BROWN = 0x4d2c17;
export const BLACK = 0x241a15;
export const PURPLE = 0x6c2a5c;
export const DARK_GREEN = 0x24512f;
export const VEIN_GREEN = 0x3f8a30;
export const STEM_GREEN = 0x86a548;
export const BARK = 0x7d6047;
