import { defineMessages } from '../message';

export const purchaseMessages = defineMessages('purchase', {
  removeAds: { en: 'Remove Ads', fr: 'Retirer les publicités' },
  buy: { en: 'Buy', fr: 'Acheter' },
  labelWithPrice: { en: '%{label} · %{price}', fr: '%{label} · %{price}' },
  offer: {
    en: 'Pay once and ads are gone for good, on all your devices. No subscription and no account.',
    fr: 'Payez une seule fois et les publicités disparaissent pour de bon, sur tous vos appareils. Sans abonnement ni compte.',
  },
  email: { en: 'Email', fr: 'Courriel' },
  purchaseEmailHelp: {
    en: 'You’ll need it to restore your purchase. We never write to you.',
    fr: 'Il servira à restaurer votre achat. Nous ne vous écrirons jamais.',
  },
  restoreEmailHelp: { en: 'The one you entered when you paid.', fr: 'Celui que vous avez fourni lors de l’achat.' },
  invalidEmail: {
    en: 'Enter an email address, like name@example.com.',
    fr: 'Entrez une adresse courriel, comme nom@exemple.com.',
  },

  adsRemoved: {
    en: 'Ads are removed. Thank you for supporting Tuque.',
    fr: 'Les publicités sont retirées. Merci de soutenir Tuque.',
  },
  restoreCode: { en: 'Restore code', fr: 'Code de restauration' },
  keepCode: {
    en: 'Keep this code. With %{email}, it removes ads on your other devices.',
    fr: 'Conservez ce code. Avec l’adresse %{email}, il retire les publicités sur vos autres appareils.',
  },
  noCode: {
    en: 'This purchase was made with another email. Its restore code is in Settings on the device where you paid.',
    fr: 'Cet achat a été fait avec un autre courriel. Son code de restauration se trouve dans les paramètres de l’appareil utilisé pour payer.',
  },
  copyCode: { en: 'Copy code', fr: 'Copier le code' },
  copied: { en: 'Copied', fr: 'Code copié' },
  copyFailed: {
    en: 'The code couldn’t be copied. Select it, or write it down.',
    fr: 'Impossible de copier le code. Sélectionnez-le ou notez-le.',
  },

  restorePurchase: { en: 'Restore purchase', fr: 'Restaurer l’achat' },
  restore: { en: 'Restore', fr: 'Restaurer' },
  restoreCodeHelp: {
    en: 'It’s in Settings on the device where you paid.',
    fr: 'Il se trouve dans les paramètres de l’appareil utilisé pour payer.',
  },
  invalidCode: {
    en: 'A restore code has %{length} letters and digits.',
    fr: 'Un code de restauration compte %{length} lettres et chiffres.',
  },
  restoreWithoutCode: { en: 'Restore without a code', fr: 'Restaurer sans code' },
  pending: {
    en: 'A purchase on this device hasn’t been confirmed yet. Finishing it won’t charge you again.',
    fr: 'Un achat sur cet appareil reste à confirmer. Vous ne paierez pas une deuxième fois.',
  },
  pendingHint: {
    en: 'Your purchase hasn’t been confirmed yet. Choose “Restore purchase” to finish it.',
    fr: 'Votre achat reste à confirmer. Choisissez «\u00A0Restaurer l’achat\u00A0» pour le terminer.',
  },
  finishPurchase: { en: 'Finish my purchase', fr: 'Terminer mon achat' },
});

export const purchaseFailureMessages = defineMessages('purchaseFailure', {
  paymentUnknown: {
    en: 'Payment status unknown — use Restore',
    fr: 'État du paiement inconnu — utilisez Restaurer',
  },
  notFound: { en: 'No purchase found', fr: 'Aucun achat trouvé' },
  declined: {
    en: 'The store hasn’t confirmed this payment. If you were charged, use Restore later.',
    fr: 'La boutique n’a pas confirmé ce paiement. Si le montant vous a été facturé, utilisez Restaurer plus tard.',
  },
  refunded: {
    en: 'This purchase was refunded, so it no longer removes ads.',
    fr: 'Cet achat a été remboursé : il ne retire plus les publicités.',
  },
  rateLimited: {
    en: 'Too many attempts. Wait a minute, then try again.',
    fr: 'Trop de tentatives. Attendez une minute, puis réessayez.',
  },
  unavailable: {
    en: 'Your purchase couldn’t be checked. Make sure you’re online, then try again.',
    fr: 'Impossible de vérifier votre achat. Assurez-vous d’être en ligne, puis réessayez.',
  },
});
