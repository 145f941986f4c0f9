from rest_framework import serializers

from accounts.models import MAX_PASSWORD_LENGTH
from common.serializers import CamelCaseSerializer

MAX_EMAIL_LENGTH = 254


class CredentialsSerializer(CamelCaseSerializer):
    email = serializers.EmailField(max_length=MAX_EMAIL_LENGTH)
    password = serializers.CharField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class RefreshTokenSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField(max_length=2048)


class PasswordResetSerializer(CamelCaseSerializer):
    email = serializers.EmailField(max_length=MAX_EMAIL_LENGTH)


class TokenPairSerializer(CamelCaseSerializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()
