export const venueDetails = {};
