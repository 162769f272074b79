rules_version = '2';

// A client writes only its own profile fields and its own chat messages.
// Cloud Functions write everything else. A path that is not listed is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token outlives account deletion, so the document decides.
    function hasAccount() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data.deletedAt == null;
    }

    function isOwner(userId) {
      return isUser(userId) && hasAccount();
    }

    function hasRole(role) {
      return request.auth != null && request.auth.token.get('role', null) == role && hasAccount();
    }

    function getDriverProfile() {
      return get(/databases/$(database)/documents/driverProfiles/$(request.auth.uid)).data;
    }

    function isApprovedOnlineDriver() {
      return hasRole('driver') && getDriverProfile().approved && getDriverProfile().online;
    }

    function getOrder(orderId) {
      return get(/databases/$(database)/documents/orders/$(orderId)).data;
    }

    function isActive(order) {
      return order.status in ['assigned', 'driver_arriving', 'in_progress'];
    }

    function canReadOrder(order) {
      return isOwner(order.customerId)
        || isOwner(order.driverId)
        || (order.status == 'open' && isApprovedOnlineDriver());
    }

    // Each length in this file equals its constant in domain/limits.ts.
    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength && value.trim().size() > 0;
    }

    match /users/{userId} {
      function isProfilePhoto(photoUrl) {
        return photoUrl is string
          && photoUrl.size() <= 30 * 1024
          && photoUrl.matches('data:image/(jpeg|png);base64,[A-Za-z0-9+/]+=*');
      }

      function isProfileUpdate(user) {
        return user.diff(resource.data).affectedKeys().hasOnly(['name', 'photoUrl', 'language'])
          && isText(user.name, 60)
          && user.language in ['ar', 'en']
          && (user.photoUrl == null || isProfilePhoto(user.photoUrl));
      }

      // Readable without an account, so that the app learns that it is missing or deleted.
      allow read: if isUser(userId) || hasRole('agent');
      allow update: if isOwner(userId) && isProfileUpdate(request.resource.data);

      match /notifications/{notificationId} {
        allow read: if isOwner(userId);
      }
    }

    match /driverProfiles/{userId} {
      allow read: if hasRole('agent') || isOwner(userId);
    }

    match /orders/{orderId} {
      allow read: if hasRole('agent') || canReadOrder(resource.data);

      match /private/contacts {
        allow get: if hasRole('agent')
          || isOwner(getOrder(orderId).customerId)
          || (isOwner(getOrder(orderId).driverId) && isActive(getOrder(orderId)));
      }

      match /photos/parcel {
        allow get: if hasRole('agent') || canReadOrder(getOrder(orderId));
      }
    }

    match /offers/{offerId} {
      allow read: if hasRole('agent') || isOwner(resource.data.customerId) || isOwner(resource.data.driverId);
    }

    match /messages/{messageId} {
      // A driver who cancelled is no longer the order's driver, and loses the chat.
      function isParticipant(message) {
        return isOwner(message.customerId)
          || (isOwner(message.driverId) && isUser(getOrder(message.orderId).driverId));
      }

      function isNewMessage(message) {
        let order = getOrder(message.orderId);
        return message.keys().hasOnly(['id', 'orderId', 'customerId', 'driverId', 'senderId', 'text', 'sentAt', 'readAt'])
          && message.id == messageId
          && message.orderId == order.id
          && message.customerId == order.customerId
          && message.driverId == order.driverId
          && message.senderId in [order.customerId, order.driverId]
          && isText(message.text, 2000)
          && message.sentAt == request.time
          && message.readAt == null
          && isActive(order);
      }

      allow read: if hasRole('agent') || isParticipant(resource.data);
      // The outbox reads an id to learn whether an unacknowledged send arrived.
      allow get: if resource == null ? request.auth != null && hasAccount() : isOwner(resource.data.senderId);
      allow create: if isOwner(request.resource.data.senderId) && isNewMessage(request.resource.data);
    }

    match /ratings/{orderId} {
      allow read: if hasRole('agent') || isOwner(resource.data.customerId);
    }

    match /wallets/{userId} {
      allow read: if hasRole('agent') || isOwner(userId);
    }

    match /walletTxns/{txnId} {
      allow read: if hasRole('agent') || isOwner(resource.data.userId);
    }

    match /tickets/{ticketId} {
      allow read: if hasRole('agent') || isOwner(resource.data.userId);

      match /ticketMessages/{messageId} {
        allow read: if hasRole('agent')
          || isOwner(get(/databases/$(database)/documents/tickets/$(ticketId)).data.userId);
      }
    }

    match /cancellations/{cancellationId} {
      allow read: if hasRole('agent');
    }
  }
}
