export const BILL_TYPE_TILES = {
  tuition: { icon: 'school-outline', tone: 'purple' },
  creditCard: { icon: 'card-outline', tone: 'blue' },
  telecom: { icon: 'phone-portrait-outline', tone: 'pink' },
  water: { icon: 'water-outline', tone: 'teal' },
  parking: { icon: 'car-outline', tone: 'green' },
  fuelFee: { icon: 'speedometer-outline', tone: 'orange' },
  tollTag: { icon: 'radio-outline', tone: 'blue' },
};

export const PAYMENT_STATUS_BADGES = {
  paid: { icon: 'checkmark', tone: 'green' },
  submitted: { icon: 'time-outline', tone: 'orange' },
  failed: { icon: 'close', tone: 'red' },
};
