import { createDeviceStore } from '@/lib/storage/kept-store';

export const useMapChoices = createDeviceStore('map', { showsAmenities: true });
