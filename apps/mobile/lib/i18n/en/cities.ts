export const cities = {
  title: 'Choose a city',
  search: 'Search cities',
  prompt: 'Type the name of a city or town.',
  none: 'No city has this name. Try a larger one nearby.',
};
