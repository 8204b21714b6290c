from flask import has_app_context
from flask.testing import FlaskClient

from harupum.core.extensions import db


class IsolatedClient(FlaskClient):
    """Runs each request in its own application context and database session, as in production.

    The test's session is committed before the request and expired after it.
    """

    def open(self, *args, **kwargs):
        if has_app_context():
            db.session.commit()
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response
