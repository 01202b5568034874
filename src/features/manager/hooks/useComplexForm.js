import { complexFormSchema } from '@five-side/functions/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

export function getComplexFormValues(complex = {}) {
  return {
    name: complex.name ?? '',
    address: complex.address ?? '',
    city: complex.city ?? '',
    phoneNumber: complex.phoneNumber ?? '',
    lat: String(complex.lat ?? ''),
    lng: String(complex.lng ?? ''),
    timezone: complex.timezone ?? '',
    currency: complex.currency ?? '',
    isPartner: complex.isPartner ?? false,
    pointsPerMatch: String(complex.pointsPerMatch ?? 10),
    pointsForFreeGame: String(complex.pointsForFreeGame ?? 50),
  };
}

/** Fields that the manager has not edited follow later changes of `complex`. */
export function useComplexForm(complex) {
  return useForm({
    resolver: yupResolver(complexFormSchema),
    values: getComplexFormValues(complex),
    resetOptions: { keepDirtyValues: true },
  });
}
