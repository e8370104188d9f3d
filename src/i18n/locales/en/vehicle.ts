export const vehicle = {
  title: 'Vehicle',
  truckPlate: 'Truck plate',
  trailerPlate: 'Trailer plate (optional)',
};
