rules_version = '2';

// Clients have no direct access. Every read and write goes through a Cloud Function, which checks
// ownership and grants and uses the Admin SDK.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
