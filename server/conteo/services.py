"""What an entry point hands to the application: settings and the outside parties."""

from dataclasses import dataclass

from conteo.billing.verifier import PurchaseVerifier
from conteo.config import Settings
from conteo.mailer import Mailer
from conteo.object_store import ObjectStore


@dataclass(frozen=True)
class Services:
    settings: Settings
    mailer: Mailer
    object_store: ObjectStore
    purchase_verifier: PurchaseVerifier
