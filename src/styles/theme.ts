import {darkColors, lightColors, type ThemeColors} from './colors';
import {darkDayShades, type DayShades, lightDayShades} from './dayShades';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  dayShades: DayShades;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  dayShades: lightDayShades,
};
export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  dayShades: darkDayShades,
};
