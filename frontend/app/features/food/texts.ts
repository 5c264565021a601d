import { orderRefusals } from '@citylife/contract/orders';
import { restaurantRefusals } from '@citylife/contract/restaurants';
import { defineTexts, translateRefusals } from '../../i18n';

export const foodText = defineTexts('food', {
  title: ['Yemek', 'Food'],
  sortBy: ['Sıralama', 'Sort by'],
  byRating: ['Puan', 'Rating'],
  byName: ['Ad', 'Name'],
  favourites: ['Favoriler', 'Favourites'],
  favour: ['Favorilere ekle: {{name}}', 'Add to favourites: {{name}}'],
  unfavour: ['Favorilerden çıkar: {{name}}', 'Remove from favourites: {{name}}'],
  noRestaurants: ['Henüz restoran yok', 'No restaurants yet'],
  noRestaurantsHint: [
    'Restoranınız varsa ilk siz katılın.',
    'If you run one, be the first to join.',
  ],
  join: ['Restoranımı ekle', 'Add my restaurant'],
  noFavourites: ['Favori restoranınız yok', 'No favourites yet'],
  noFavouritesHint: [
    'Sevdiğiniz restoranın kalbine dokunun.',
    'Tap the heart of a restaurant that you like.',
  ],
  browse: ['Restoranlara göz at', 'Browse restaurants'],
  open: ['Açık', 'Open'],
  closed: ['Kapalı', 'Closed'],
  minimum: ['En az {{amount}}', 'Min. {{amount}}'],
  fee: ['Teslimat {{amount}}', 'Delivery {{amount}}'],
  freeDelivery: ['Ücretsiz teslimat', 'Free delivery'],

  menu: ['Menü', 'Menu'],
  emptyMenu: ['Menü henüz boş', 'The menu is still empty'],
  closedNow: [
    'Restoran şu an kapalı; sipariş almıyor.',
    'The restaurant is closed, and takes no orders now.',
  ],
  soldOut: ['Tükendi', 'Sold out'],
  addOne: ['Sepete ekle: {{name}}', 'Add to cart: {{name}}'],
  removeOne: ['Bir azalt: {{name}}', 'Remove one: {{name}}'],
  newCartTitle: ['Yeni sepet açılsın mı?', 'Start a new cart?'],
  newCartMessage: [
    'Sepetinizde başka bir restoranın ({{name}}) ürünleri var. Bunlar silinir.',
    'Your cart holds dishes from {{name}}. They will be removed.',
  ],
  newCart: ['Yeni sepet aç', 'Start a new cart'],
  cartFull: [
    'Bir siparişte en çok {{limit}} çeşit olabilir',
    'An order holds at most {{limit}} different dishes',
  ],

  cart: ['Sepetim', 'My cart'],
  viewCart: ['Sepeti gör · {{amount}}', 'View cart · {{amount}}'],
  emptyCart: ['Sepetiniz boş', 'Your cart is empty'],
  emptyCartHint: [
    'Bir restoran seçip menüsünden ekleyin.',
    'Choose a restaurant and add from its menu.',
  ],
  clearCart: ['Sepeti boşalt', 'Empty the cart'],
  clearCartTitle: ['Sepet boşaltılsın mı?', 'Empty the cart?'],
  addMore: ['Ürün ekle', 'Add more'],
  restaurantGone: ['Bu restoran artık sipariş almıyor', 'This restaurant no longer takes orders'],
  menuChanged: ['Menü değişti', 'The menu has changed'],
  repriced: [
    '{{name}}: {{before}} idi, şimdi {{after}}',
    '{{name}}: was {{before}}, now {{after}}',
  ],
  withdrawn: [
    '{{name}}: artık yok, sepetten çıkarılacak',
    '{{name}}: no longer available, will be removed',
  ],
  updateCart: ['Sepeti güncelle', 'Update the cart'],
  confirmChanges: ['Önce menüdeki değişikliği onaylayın', 'Confirm the change to the menu first'],
  toCheckout: ['Siparişi tamamla', 'Checkout'],

  checkout: ['Teslimat', 'Checkout'],
  address: ['Teslimat adresi', 'Delivery address'],
  addressHint: [
    'Mahalle, sokak, bina, kat ve daire.',
    'Neighbourhood, street, building, floor and flat.',
  ],
  noteField: ['Not (isteğe bağlı)', 'Note (optional)'],
  note: ['Not: {{note}}', 'Note: {{note}}'],
  payment: ['Ödeme', 'Payment'],
  cash: ['Kapıda nakit', 'Cash on delivery'],
  card_on_delivery: ['Kapıda kart', 'Card on delivery'],
  shared: [
    'Restoran adınızı, adresinizi ve telefon numaranızı ({{phone}}) görecek.',
    'The restaurant will see your name, address and phone number ({{phone}}).',
  ],
  place: ['Sipariş ver · {{amount}}', 'Place order · {{amount}}'],
  subtotal: ['Ara toplam', 'Subtotal'],
  deliveryFee: ['Teslimat ücreti', 'Delivery fee'],
  total: ['Toplam', 'Total'],

  orders: ['Siparişlerim', 'My orders'],
  order: ['Sipariş', 'Order'],
  orderNumber: ['Sipariş #{{number}}', 'Order #{{number}}'],
  active: ['Süren', 'Active'],
  past: ['Geçmiş', 'Past'],
  noOrders: ['Burada sipariş yok', 'No orders here'],
  noOrdersHint: [
    'Verdiğiniz siparişleri buradan izlersiniz.',
    'Follow the orders that you place from here.',
  ],
  awaitingAnswer: [
    'Restoran {{minutes}} dakika içinde yanıt vermezse sipariş kendiliğinden iptal olur.',
    'If the restaurant does not answer within {{minutes}} minutes, the order is cancelled.',
  ],
  cancelOrder: ['Siparişi iptal et', 'Cancel the order'],
  cancelTitle: ['Sipariş iptal edilsin mi?', 'Cancel this order?'],
  cancelConfirm: ['İptal et', 'Yes, cancel it'],
  reason: ['Neden: {{reason}}', 'Reason: {{reason}}'],
  rate: ['Puan ver', 'Rate this order'],
  rateTitle: ['Puan ver', 'Your rating'],
  changeRating: ['Puanı değiştir', 'Change my rating'],
  replacesReview: [
    'Bu restoran için önceki değerlendirmenizin yerini alır.',
    'This replaces your earlier review of this restaurant.',
  ],
  thanks: ['Teşekkürler!', 'Thank you!'],
});

export const statusText = defineTexts('orderStatus', {
  placed: ['Sipariş verildi', 'Placed'],
  accepted: ['Onaylandı', 'Accepted'],
  preparing: ['Hazırlanıyor', 'Preparing'],
  on_the_way: ['Yolda', 'On the way'],
  delivered: ['Teslim edildi', 'Delivered'],
  cancelled: ['İptal edildi', 'Cancelled'],
});

export const causeText = defineTexts('orderCancelCause', {
  customer: ['Müşteri iptal etti.', 'The customer cancelled it.'],
  restaurant: ['Restoran iptal etti.', 'The restaurant cancelled it.'],
  unanswered: [
    'Restoran {{minutes}} dakika içinde yanıt vermedi.',
    'The restaurant did not answer within {{minutes}} minutes.',
  ],
  customer_gone: ['Müşteri hesabını sildi.', 'The customer deleted their account.'],
  restaurant_gone: ['Restoran artık uygulamada değil.', 'The restaurant has left the app.'],
});

translateRefusals(orderRefusals, {
  restaurant_closed: 'Restoran kapalı',
  below_min_order: 'En az sipariş tutarı {{minimum}}. {{missing}} daha ekleyin',
  dish_withdrawn: '{{name}} artık yok',
  dish_unknown: 'Sepetteki bir ürün menüden kaldırıldı',
  dish_repriced: '{{name}} artık {{price}}',
  order_total_changed: 'Toplam tutar {{total}} oldu',
  order_moved_on: 'Sipariş bu arada ilerledi. Durumuna bakın',
  order_cancelled: 'Sipariş bu arada iptal edildi',
  order_step_skipped: 'Sipariş adım adım ilerler',
  order_not_delivered: 'Sipariş teslim edilince puan verebilirsiniz',
  own_restaurant: 'Kendi restoranınıza puan veremezsiniz',
});

translateRefusals(restaurantRefusals, {
  has_restaurant: 'Zaten bir restoranınız var',
  menu_full: 'Menüde en çok {{limit}} ürün olabilir',
  dish_needs_price: '0 TL’den yüksek bir fiyat yazın',
});
