import { rideRefusals } from '@citylife/contract/rides';
import { defineTexts, translateRefusals } from '../../i18n';

export const rideText = defineTexts('rides', {
  rides: ['Yolculuklar', 'Rides'],
  ride: ['Yolculuk', 'Ride'],
  town: ['İlçe', 'Town'],
  city: ['Şehir', 'City'],
  direction: ['Yön', 'Direction'],
  towards: ['{{place}} yönü', 'To {{place}}'],
  otherDay: ['Tarih', 'Date'],
  noRides: ['Uygun yolculuk yok', 'No rides found'],
  noRidesHint: [
    'Başka bir gün seçin ya da boş koltuklarınızı siz paylaşın.',
    'Try another day, or offer your own empty seats.',
  ],

  open: ['{{count}} boş koltuk', '{{count}} seat left', '{{count}} seats left'],
  full: ['Dolu', 'Full'],
  departed: ['Yola çıktı', 'Departed'],
  cancelled: ['İptal edildi', 'Cancelled'],
  requested: ['Yanıt bekliyor', 'Awaiting an answer'],
  unanswered: ['Yanıtlanmadı', 'Not answered'],
  accepted: ['Onaylandı', 'Accepted'],
  declined: ['Reddedildi', 'Declined'],
  hidden: ['Gizlendi', 'Hidden'],
  seatCount: ['{{count}} koltuk', '{{count}} seat', '{{count}} seats'],
  perSeat: ['Kişi başı {{share}}', '{{share}} per seat'],
  split: [
    'Toplam {{cost}} yakıt, sürücü dahil {{people}} kişiye bölünür. Ödeme elden yapılır.',
    'Fuel of {{cost}} is split {{people}} ways, the driver included. It is paid in person.',
  ],
  driver: ['Sürücü', 'Driver'],

  howMany: ['Kaç koltuk?', 'How many seats?'],
  reserve: ['Yer ayırt', 'Reserve'],
  yourShare: ['Payınız: {{share}}', 'Your share: {{share}}'],
  phonesShared: [
    'Sürücü onaylayınca birbirinizin telefon numarasını görürsünüz.',
    'Once the driver accepts, you see each other’s phone number.',
  ],
  requestSent: ['İsteğiniz sürücüye iletildi', 'Your request was sent to the driver'],
  myBooking: ['Rezervasyonum', 'My booking'],
  call: ['Ara: {{who}}', 'Call {{who}}'],
  cancelBooking: ['Rezervasyonu iptal et', 'Cancel booking'],
  cancelBookingTitle: ['Rezervasyon iptal edilsin mi?', 'Cancel this booking?'],
  otherSideIsTold: ['{{name}} bilgilendirilir.', '{{name}} will be told.'],
  confirmCancel: ['Evet, iptal et', 'Yes, cancel'],

  requests: ['İstekler ve yolcular', 'Requests and passengers'],
  noRequests: ['Bu yolculuk için istek yok.', 'There are no requests for this ride.'],
  waiting: ['{{count}} istek bekliyor', '{{count}} request waiting', '{{count}} requests waiting'],
  accept: ['Onayla', 'Accept'],
  decline: ['Reddet', 'Decline'],
  noRoom: ['Bu istek için yeterli boş koltuk yok.', 'Too few seats are left for this request.'],
  cancelRide: ['Yolculuğu iptal et', 'Cancel ride'],
  cancelRideTitle: ['Yolculuk iptal edilsin mi?', 'Cancel this ride?'],
  cancelRideMessage: [
    'Tüm rezervasyonlar iptal edilir ve yolculara haber verilir.',
    'Every booking is cancelled, and the passengers are told.',
  ],

  offer: ['Yolculuk paylaş', 'Offer ride'],
  departure: ['Kalkış', 'Departure'],
  seats: ['Boş koltuk', 'Seats'],
  fuelCost: ['Toplam yakıt masrafı (TL)', 'Total fuel cost (TL)'],
  fuelHint: ['Siz dahil herkes eşit pay öder.', 'Everyone pays an equal share, you included.'],
  meetingPoint: ['Buluşma yeri', 'Meeting point'],
  note: ['Not (isteğe bağlı)', 'Note (optional)'],
  yourPhoneShared: [
    'Telefon numaranızı yalnızca onayladığınız yolcular görür.',
    'Only the passengers whom you accept see your phone number.',
  ],
  publish: ['Yayınla', 'Publish'],

  mine: ['Yolculuklarım', 'My rides'],
  myBookings: ['Rezervasyonlarım', 'My bookings'],
  myOffers: ['Paylaştıklarım', 'My offers'],
  noBookings: ['Henüz rezervasyonunuz yok', 'No bookings yet'],
  noBookingsHint: [
    'Aynı yöne giden bir komşunuzla yakıtı paylaşın.',
    'Split the fuel with a neighbour who is going your way.',
  ],
  findRide: ['Yolculuk bul', 'Find a ride'],
  noOffers: ['Henüz yolculuk paylaşmadınız', 'You have not offered a ride yet'],
  noOffersHint: [
    'Boş koltuklarınızı doldurun, yakıt masrafını bölüşün.',
    'Fill your empty seats and split the fuel cost.',
  ],
});

translateRefusals(rideRefusals, {
  departure_past: 'İleri bir tarih ve saat seçin',
  departure_too_far: 'En çok {{limit}} gün sonrası seçilebilir',
  own_ride: 'Kendi yolculuğunuzda yer ayırtamazsınız',
  cannot_ride_together: 'Bu kişiyle yolculuk paylaşamazsınız',
  ride_departed: 'Bu yolculuğun kalkış saati geçti',
  ride_cancelled: 'Bu yolculuk iptal edildi',
  ride_full: 'Bu yolculukta yer kalmadı',
  not_enough_seats: 'Yalnızca {{left}} boş koltuk kaldı',
  already_booked: 'Bu yolculukta zaten rezervasyonunuz var',
  ride_requests_waiting: 'Sürücünün yanıtlaması gereken çok istek var. Daha sonra deneyin',
  booking_settled: 'Bu rezervasyon zaten yanıtlandı ya da iptal edildi',
});
