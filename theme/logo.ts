/** The leaf mark, in a 100 x 100 view box. The midrib is stroked in the background colour. */
export const logoPaths = {
  blade:
    'M28 29c9 3 19 0 28 6c9 6 12 16 12 24c0 3 2 8 6 12l-3 3c-2-2-4-4-6-7c-7 4-19 5-27-3c-9-9-10-23-10-35z',
  midrib: 'M40 44c7 9 15 16 26 22',
};
