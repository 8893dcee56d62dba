import { almondRecipes } from './almond';
import { appleRecipes } from './apple';
import { grapevineRecipes } from './grapevine';
import { maizeRecipes } from './maize';
import { oliveRecipes } from './olive';
import { orangeRecipes } from './orange';
import { potatoRecipes } from './potato';
import type { CropRecipes } from './recipe';
import { riceRecipes } from './rice';
import { tomatoRecipes } from './tomato';
import { wheatRecipes } from './wheat';

export const RECIPES_BY_CROP_ID: Record<string, CropRecipes> = {
  almond: almondRecipes,
  apple: appleRecipes,
  grapevine: grapevineRecipes,
  maize: maizeRecipes,
  olive: oliveRecipes,
  orange: orangeRecipes,
  potato: potatoRecipes,
  rice: riceRecipes,
  tomato: tomatoRecipes,
  wheat: wheatRecipes,
};
