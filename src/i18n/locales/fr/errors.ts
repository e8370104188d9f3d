import type { Translations } from '../en';

const blockers = {
  RECEIPT_MISSING: {
    title: 'Récépissé de transport manquant',
    action:
      'Demandez au bureau d’ajouter le récépissé dans la fiche de votre établissement sur Trackdéchets.',
  },
  CARRIER_CONTACT_MISSING: {
    title: 'Contact du transporteur manquant',
    action:
      'Demandez au bureau de renseigner le nom, le téléphone et l’e-mail du transporteur sur Trackdéchets.',
  },
  COMPANY_DORMANT: {
    title: 'Établissement en sommeil',
    action:
      'Trackdéchets refuse les signatures d’un établissement en sommeil. Demandez au bureau de le faire réactiver.',
  },
  PACKAGING_MISSING: {
    title: 'Conditionnement manquant',
    action: 'Demandez au producteur d’ajouter le conditionnement au bordereau sur Trackdéchets.',
  },
  LEG_NOT_READY: {
    title: 'Relais non prêt',
    action:
      'Demandez au transporteur précédent de marquer votre segment comme prêt sur Trackdéchets.',
  },
};

export const errors: Translations['errors'] = {
  notSent: 'Signature non transmise',
  blockers,
  signatureFailures: {
    ...blockers,
    SLIP_CHANGED: {
      title: 'Bordereau modifié ailleurs',
      action:
        'Il ne correspond plus à ce qui a été signé. Vérifiez le changement, puis signez-le à nouveau avec le producteur.',
    },
    SLIP_ALREADY_TAKEN: {
      title: 'Bordereau déjà enlevé',
      action:
        'Un autre chauffeur l’a signé avant vous. Appelez le bureau si le chargement est dans votre camion.',
    },
    SLIP_CANCELED: {
      title: 'Bordereau annulé',
      action:
        'Ce chargement n’a plus de bordereau valide. Appelez le bureau avant de le transporter.',
    },
    SLIP_DELETED: {
      title: 'Bordereau supprimé',
      action: 'Ce chargement n’a plus de bordereau. Appelez le bureau avant de le transporter.',
    },
    NOT_THE_CARRIER: {
      title: 'Bordereau confié à un autre transporteur',
      action: 'Votre entreprise n’en est plus le transporteur. Appelez le bureau.',
    },
    SLIP_MOVED_ON: {
      title: 'Bordereau modifié ailleurs',
      action:
        'Il a déjà dépassé l’étape de l’enlèvement. Appelez le bureau si le chargement est dans votre camion.',
    },
    PRODUCER_CODE_REFUSED: {
      title: 'Code producteur refusé',
      action: 'Demandez au producteur son code de signature actuel et saisissez-le à nouveau.',
    },
    PRODUCER_CODE_REQUIRED: {
      title: 'Code producteur nécessaire',
      action: 'Demandez au producteur de saisir son code de signature.',
    },
    SIGNATURE_NOT_ALLOWED: {
      title: 'Signature non autorisée',
      action: 'Demandez au bureau de vérifier votre rôle dans l’établissement sur Trackdéchets.',
    },
    FIELD_LOCKED: {
      title: 'Correction impossible',
      action: 'Le producteur a déjà signé ce bordereau. Signez-le à nouveau sans correction.',
    },
    PLATE_MISSING: {
      title: 'Immatriculation manquante',
      action: 'Saisissez l’immatriculation du véhicule dans les réglages, puis réessayez.',
    },
    PLATE_INVALID: {
      title: 'Immatriculation refusée',
      action: 'Corrigez l’immatriculation du véhicule dans les réglages, puis réessayez.',
    },
    TRANSPORT_MODE_MISSING: {
      title: 'Mode de transport manquant',
      action:
        'Demandez au bureau de renseigner le mode de transport sur Trackdéchets, puis réessayez.',
    },
    QUANTITY_INVALID: {
      title: 'Quantité refusée',
      action:
        'Elle doit être supérieure à 0 et de 40\u00a0t au plus. Signez à nouveau avec la bonne quantité.',
    },
    PLATFORM_REFUSED: {
      title: 'Refusé par Trackdéchets',
      action: 'Transmettez son message au bureau, puis réessayez.',
    },
    CODE_LOCKED_OUT: {
      title: 'Trop d’essais de code',
      action:
        'Trackdéchets suspend un instant la vérification du code. La signature sera renvoyée automatiquement.',
    },
    SLIP_BUSY: {
      title: 'Signature en cours',
      action: 'Trackdéchets traite encore ce bordereau. Il sera vérifié à nouveau automatiquement.',
    },
    PLATFORM_RATE_LIMITED: {
      title: 'Trackdéchets est saturé',
      action: 'La signature est conservée sur ce téléphone et sera renvoyée automatiquement.',
    },
    PLATFORM_UNAVAILABLE: {
      title: 'Trackdéchets ne répond pas',
      action: 'La signature est conservée sur ce téléphone et sera renvoyée automatiquement.',
    },
  },
  api: {
    INVALID_REQUEST:
      'Le serveur a refusé ces informations. Vérifiez-les ou mettez l’application à jour.',
    INVALID_GRANT: 'La connexion a pris trop de temps. Reconnectez-vous.',
    UNAUTHENTICATED: 'Vous n’êtes plus connecté. Reconnectez-vous.',
    ENVIRONMENT_MISMATCH:
      'Cette session appartient à l’autre environnement. Déconnectez-vous, puis reconnectez-vous.',
    NOT_A_MEMBER:
      'Votre compte n’est plus membre de cet établissement. Demandez au bureau de vous inviter sur Trackdéchets.',
    READ_ONLY_ROLE:
      'Votre compte est en lecture seule. Demandez au bureau le rôle Chauffeur sur Trackdéchets.',
    MANAGER_ROLE_REQUIRED: 'Seul un responsable de l’établissement peut le faire.',
    NOT_FOUND: 'Cet élément n’existe plus. Actualisez, puis réessayez.',
    METHOD_NOT_ALLOWED: 'Le serveur n’accepte pas cette action. Mettez l’application à jour.',
    BATCH_ID_REUSED:
      'Le serveur a une autre version de cet enlèvement. Abandonnez-le et signez à nouveau.',
    SLIP_NOT_ON_BOARD: 'Trackdéchets n’indique pas encore ce bordereau comme étant à bord.',
    IMPORT_HAS_ERRORS: 'Le fichier contient des erreurs. Corrigez-les, puis importez-le à nouveau.',
    REQUEST_TOO_LARGE:
      'C’est trop volumineux pour être envoyé. Réduisez la taille, puis réessayez.',
    RATE_LIMITED: 'Trop de demandes. Patientez une minute, puis réessayez.',
    PLATFORM_UNAVAILABLE: 'Trackdéchets ne répond pas. Réessayez dans un instant.',
    PLATFORM_RATE_LIMITED: 'Trackdéchets est saturé. Réessayez dans une minute.',
    SERVICE_UNAVAILABLE: 'Le serveur Paraphe est indisponible. Réessayez dans un instant.',
    INTERNAL_ERROR: 'Le serveur Paraphe a rencontré un problème. Réessayez dans un instant.',
    NETWORK_UNREACHABLE: 'Pas de connexion. Réessayez quand vous aurez du réseau.',
    TIMEOUT: 'Le réseau est trop lent. Réessayez avec un meilleur signal.',
    INVALID_REPLY: 'La réponse est illisible. Si vous êtes en Wi-Fi, coupez-le, puis réessayez.',
    SESSION_EXPIRED: 'Votre session a expiré. Reconnectez-vous.',
    STORAGE_FAILED: 'Le téléphone n’a pas pu enregistrer. Libérez de l’espace, puis réessayez.',
    UNEXPECTED_ERROR: 'Un problème est survenu. Réessayez.',
  },
  validation: {
    QUANTITY_REQUIRED: 'Saisissez la quantité.',
    QUANTITY_TOO_LOW: 'La quantité doit être supérieure à 0.',
    QUANTITY_TOO_HIGH: 'La quantité ne peut pas dépasser 40\u00a0t.',
    CODE_INCOMPLETE: 'Saisissez les 4 chiffres du code.',
    CODE_INVALID: 'Un code ne commence jamais par 0.',
    NAME_REQUIRED: 'Saisissez un prénom et un nom.',
    NAME_TOO_LONG: 'Ce nom est trop long.',
    NAME_INVALID: 'Un nom ne peut pas contenir < ou >.',
    PLATE_REQUIRED: 'Saisissez l’immatriculation du camion.',
    PLATE_LENGTH: 'Une immatriculation compte 4 à 12 caractères.',
    PLATE_INVALID: 'Saisissez une seule immatriculation, sans virgule, < ni >.',
    PACKAGING_REQUIRED: 'Saisissez le conditionnement.',
    PACKAGING_COUNT: 'Vérifiez le nombre de contenants.',
    PACKAGING_LABEL_REQUIRED: 'Précisez l’autre conditionnement.',
    PACKAGING_TANK_LIMIT: 'Un bordereau compte au plus 2 citernes ou 2 bennes.',
    PACKAGING_MIXED: 'Une citerne ou une benne ne se combine pas avec un autre conditionnement.',
    NOTE_TOO_LONG: 'Cette note est trop longue.',
    EMAIL_INVALID: 'Saisissez une adresse e-mail valide.',
  },
};
